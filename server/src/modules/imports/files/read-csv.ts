import { CsvError, parse, type Options } from 'csv-parse/sync';

import { unescapeFormula } from '../../exports/formula-escaping.ts';
import { cleanText } from '../cells/text.ts';
import { countKnownHeaders } from '../columns/match-columns.ts';
import {
  ImportFileError,
  MAX_LEADING_ROW_COUNT,
  MAX_ROW_COUNT,
  trimCells,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

/** In order of preference: a comma is the likeliest to be part of a value. */
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 32_768;
/** Includes rows of bare delimiters, which cost time to parse but hold no tour. */
const MAX_RECORD_COUNT = 3 * MAX_ROW_COUNT;
/** The width of Excel's grid. */
const MAX_FIELD_COUNT = 16_384;
const LAST_VALUE_CHARACTER = /[^\s,;|][\s,;|]*$/;

const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

export function readCsv(content: Buffer): Sheet {
  const text = trimBlankRows(decodeUtf8(content));
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      ...PARSE_OPTIONS,
      delimiter: detectDelimiter(text),
      on_record: (record, { records, empty_lines }) => {
        if (record.length > MAX_FIELD_COUNT) throw new ImportFileError('too_many_columns');
        const cells = trimCells(record.map(toCell));
        if (cells.length > 0) {
          rows.push({ rowNumber: records + empty_lines, cells, fieldCount: record.length });
        }
        if (rows.length > MAX_ROW_COUNT + MAX_LEADING_ROW_COUNT || records > MAX_RECORD_COUNT) {
          throw new ImportFileError('too_many_rows');
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw new ImportFileError('malformed_csv', rowNumber);
  }
  return { name: null, rows };
}

function toCell(value: string): Cell {
  // csv-parse keeps the quotes of a value that has spaces between them and the delimiter.
  const text = value.replace(/^"(.*)" +$/s, '$1');
  return { text: unescapeFormula(cleanText(text)) };
}

function decodeUtf8(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ImportFileError('not_utf8');
  }
}

/** Excel can save every formatted row below the data as a line of bare delimiters. */
function trimBlankRows(text: string): string {
  const lastValueIndex = text.search(LAST_VALUE_CHARACTER);
  if (lastValueIndex === -1) return '';
  const lineEndOffset = text.slice(lastValueIndex).search(/[\r\n]/);
  return lineEndOffset === -1 ? text : text.slice(0, lastValueIndex + lineEndOffset);
}

/** Picks the delimiter that yields the most known headers, then the most rows of equal width. */
function detectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parse(sample, {
      ...PARSE_OPTIONS,
      delimiter,
      to: MAX_LEADING_ROW_COUNT,
      skip_records_with_error: true,
    });
    return {
      delimiter,
      headerCount: Math.max(0, ...records.map(countKnownHeaders)),
      alignedRowCount: countAlignedRows(records),
    };
  });
  candidates.sort((a, b) => b.headerCount - a.headerCount || b.alignedRowCount - a.alignedRowCount);
  return candidates[0]?.delimiter;
}

/** Counts the rows of the commonest width. An unsplit row counts half: it may be a bare link. */
function countAlignedRows(records: string[][]): number {
  const counts = records.map(({ length }) => {
    const rowCount = records.filter((record) => record.length === length).length;
    return length > 1 ? rowCount : rowCount / 2;
  });
  return Math.max(0, ...counts);
}
