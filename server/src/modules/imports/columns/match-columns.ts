import { hasLink } from '../cells/links.ts';
import { toKeyword } from '../cells/text.ts';
import type { Cell } from '../files/sheet.ts';
import { FIELD_MATCHERS, IMPORT_FIELDS, type ImportField } from './fields.ts';

export const MAX_HEADER_LENGTH = 80;
/** Ranks order the candidate matches; a whole header's rank is its index in `headers`. */
const PATTERN_RANK = 100;
const CONTENT_RANK = 200;

export interface Column {
  header: string;
  /** The first cells that have a value. */
  sampleCells: Cell[];
}

/** Splits `termEndDate` into words too. */
function toHeaderKeyword(header: string): string {
  return toKeyword(header.slice(0, MAX_HEADER_LENGTH).replace(/(?<=[a-z]{2})(?=[A-Z])/g, ' '));
}

/** Counts the texts that are a whole header of some field. */
export function countKnownHeaders(texts: string[]): number {
  const keywords = new Set(texts.map(toHeaderKeyword));
  return IMPORT_FIELDS.filter((field) =>
    FIELD_MATCHERS[field].headers.some((header) => keywords.has(header)),
  ).length;
}

/** Returns each column's field, or null. No field is given to two columns. */
export function matchColumns(columns: Column[]): (ImportField | null)[] {
  const candidates = columns.flatMap((column, columnIndex) =>
    IMPORT_FIELDS.flatMap((field) => {
      const rank = getMatchRank(column, field);
      return rank === null ? [] : [{ columnIndex, field, rank }];
    }),
  );
  const fields: (ImportField | null)[] = columns.map(() => null);
  for (const { columnIndex, field } of candidates.toSorted((a, b) => a.rank - b.rank)) {
    if (!fields.includes(field)) fields[columnIndex] ??= field;
  }
  return fields;
}

function getMatchRank({ header, sampleCells }: Column, field: ImportField): number | null {
  const { headers, pattern, accepts } = FIELD_MATCHERS[field];
  const keyword = toHeaderKeyword(header);
  if (headers.includes(keyword)) return headers.indexOf(keyword);
  if (pattern?.test(keyword) && sampleCells.some((cell) => accepts?.(cell, header))) {
    return PATTERN_RANK;
  }
  const linkCount = field === 'url' ? sampleCells.filter(hasLink).length : 0;
  return linkCount > sampleCells.length / 2 ? CONTENT_RANK : null;
}
