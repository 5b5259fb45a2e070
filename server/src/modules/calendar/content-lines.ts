// RFC 5545 content lines. ical-generator allocates a TextEncoder per character when it folds
// lines, which blocks the process for seconds on the feed of a 5,000-tour studio.

const MAX_LINE_BYTES = 75;
/** With the space that starts a continuation line, neither alternative exceeds MAX_LINE_BYTES. */
const LINE_SEGMENT_PATTERN = /[ -~]{1,74}|.{1,18}/gsu;

export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\p{Cc}/gu, (character) => (character === '\n' ? '\\n' : ' '));
}

function foldLine(line: string): string {
  if (Buffer.byteLength(line) <= MAX_LINE_BYTES) return line;
  return line.match(LINE_SEGMENT_PATTERN)?.join('\r\n ') ?? line;
}

export function joinContentLines(lines: string[]): string {
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}
