// No iCalendar library is used, because rendering blocks the process. For 5,000 events ical.js and
// ts-ics take 7 to 10 times the CPU of this module, and ics and ical-generator about 100 times
// (ical-generator folds lines with a new TextEncoder for each character).

const MAX_LINE_BYTES = 75;
/** With the space that starts a continuation line, neither alternative exceeds MAX_LINE_BYTES. */
const LINE_SEGMENT_PATTERN = /[ -~]{1,74}|.{1,18}/gsu;

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\p{Cc}/gu, (character) => (character === '\n' ? '\\n' : ' '));
}

/** Returns an RFC 5545 content line with a TEXT value, escaped and folded, without its CRLF. */
export function formatTextProperty(name: string, text: string): string {
  const line = `${name}:${escapeText(text)}`;
  if (Buffer.byteLength(line) <= MAX_LINE_BYTES) return line;
  return line.match(LINE_SEGMENT_PATTERN)?.join('\r\n ') ?? line;
}
