import type { ImportReport, Outcome, ReportRow, SpreadsheetLayout } from '@/features/import/types';

export function buildReport(
  rowOverrides: Partial<ReportRow>[] = [{}],
  overrides: Partial<ImportReport> = {},
): ImportReport {
  const rows = rowOverrides.map((row, index): ReportRow => ({
    rowNumber: index + 2,
    outcome: 'new',
    title: `Tour ${index + 1}`,
    url: `https://tours.example/${index + 1}`,
    hostName: 'tours.example',
    messages: [],
    values: {},
    ...row,
  }));
  const countRows = (outcome: Outcome) => rows.filter((row) => row.outcome === outcome).length;
  return {
    counts: {
      new: countRows('new'),
      updated: countRows('updated'),
      existing: countRows('existing'),
      duplicate: countRows('duplicate'),
      overLimit: countRows('over_limit'),
      invalid: countRows('invalid'),
    },
    newClientCount: 0,
    areClientsSkipped: false,
    tourLimit: 250,
    rows,
    ...overrides,
  };
}

export function buildLayout(overrides: Partial<SpreadsheetLayout> = {}): SpreadsheetLayout {
  return {
    sheetNames: [],
    sheetName: null,
    columns: [
      { header: 'Name', examples: ['Smith loft'], field: 'title' },
      { header: 'Link', examples: ['https://tours.example/1'], field: 'url' },
      { header: 'Place', examples: ['12 Alder St'], field: null },
    ],
    hasLinkColumn: true,
    dateQuestion: null,
    decimalQuestion: null,
    currencies: [],
    ...overrides,
  };
}
