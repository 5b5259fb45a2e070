/** The value that a cell has under each format. A format that cannot read the cell is omitted. */
export type Readings<Format extends string> = Partial<Record<Format, string>>;

interface FormatQuestion<Format extends string> {
  /** The text of the first cell that the formats read differently. */
  example: string;
  choices: { format: Format; value: string }[];
  answer: Format | null;
}

interface ColumnFormat<Format extends string> {
  /** Null when the column does not settle the format and the user has not answered. */
  format: Format | null;
  question: FormatQuestion<Format> | null;
}

/**
 * A cell that only one format can read is evidence for that format. The column is settled when
 * all evidence agrees. Otherwise a cell that the formats read differently raises a question.
 */
export function inferColumnFormat<Format extends string>(
  formats: readonly Format[],
  cells: { text: string; readings: Readings<Format> }[],
  answer: Format | undefined,
): ColumnFormat<Format> {
  const evidence = new Set<Format>();
  let question: FormatQuestion<Format> | null = null;
  for (const { text, readings } of cells) {
    const choices = formats.flatMap((format) => {
      const value = readings[format];
      return value === undefined ? [] : [{ format, value }];
    });
    const [first, second] = choices;
    if (first && !second) evidence.add(first.format);
    if (first && second && first.value !== second.value) {
      question ??= { example: text, choices, answer: answer ?? null };
    }
  }
  const [inferredFormat] = evidence;
  if (inferredFormat && evidence.size === 1) return { format: inferredFormat, question: null };
  return { format: answer ?? null, question };
}

/** Returns undefined when no format can read the cell. */
export function selectReading<Format extends string>(
  readings: Readings<Format>,
  format: Format | null,
): string | undefined {
  const values: (string | undefined)[] = Object.values(readings);
  return (format ? readings[format] : undefined) ?? values.find((value) => value !== undefined);
}
