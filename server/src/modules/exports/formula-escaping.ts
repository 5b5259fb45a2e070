/** Leading apostrophes are included, so that escaping can be reversed for any text. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet program would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
