import type { Schemas } from '@/api/types';
import type { ImportReport, SpreadsheetLayout } from '@/features/import/types';

import type { FakeServer } from './fake-server';
import { buildLayout, buildReport } from './import-factory';

declare module './fake-server' {
  interface FakeState {
    importReport: ImportReport;
    spreadsheetLayout: SpreadsheetLayout;
    exportCounts: Schemas['ExportCounts'];
  }
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.importReport = buildReport();
  state.spreadsheetLayout = buildLayout();
  state.exportCounts = { tours: 48, clients: 7, renewals: 0 };

  server.on('post', '/imports/text/preview', () => state.importReport);
  server.on('post', '/imports/text', () => state.importReport);
  server.on('post', '/imports/spreadsheet/preview', () => ({
    layout: state.spreadsheetLayout,
    report: state.importReport,
  }));
  server.on('post', '/imports/spreadsheet', () => state.importReport);
  server.on('get', '/exports', () => state.exportCounts);
  server.on('get', '/exports/{kind}', ({ params }) => ({
    fileName: `${params.kind}.csv`,
    content: 'Title\r\n',
  }));
}
