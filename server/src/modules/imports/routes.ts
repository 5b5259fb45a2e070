import { defineRoute } from '../../http/route.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import {
  importReportSchema,
  linksBodySchema,
  MAX_IMPORT_BODY_BYTES,
  spreadsheetBodySchema,
  spreadsheetPreviewSchema,
  textBodySchema,
} from './schemas.ts';
import { importRows, importSpreadsheet, previewRows, previewSpreadsheet } from './service.ts';
import { readLinks, readPastedText } from './sources/links.ts';

const sharedSettings = {
  method: 'post',
  maxBodyBytes: MAX_IMPORT_BODY_BYTES,
  rateLimit: { limit: 120, windowMs: MINUTE_MS },
} as const;

export const importRoutes = [
  defineRoute({
    ...sharedSettings,
    path: '/imports/links/preview',
    summary: 'Report what importing a list of links would do',
    access: 'importer',
    body: linksBodySchema,
    response: importReportSchema,
    handle: ({ dependencies, caller, body }) =>
      previewRows(dependencies, caller, readLinks(body.links)),
  }),
  defineRoute({
    ...sharedSettings,
    path: '/imports/links',
    summary: 'Import a list of links',
    access: 'importer',
    body: linksBodySchema,
    response: importReportSchema,
    handle: ({ dependencies, caller, body }) =>
      importRows(dependencies, caller, readLinks(body.links)),
  }),
  defineRoute({
    ...sharedSettings,
    path: '/imports/text/preview',
    summary: 'Report what importing the links in pasted text would do',
    access: 'member',
    body: textBodySchema,
    response: importReportSchema,
    handle: ({ dependencies, caller, body }) =>
      previewRows(dependencies, caller, readPastedText(body.text)),
  }),
  defineRoute({
    ...sharedSettings,
    path: '/imports/text',
    summary: 'Import the links in pasted text',
    access: 'member',
    body: textBodySchema,
    response: importReportSchema,
    handle: ({ dependencies, caller, body }) =>
      importRows(dependencies, caller, readPastedText(body.text)),
  }),
  defineRoute({
    ...sharedSettings,
    path: '/imports/spreadsheet/preview',
    summary: 'Report how a CSV or XLSX file is read, and what importing it would do',
    access: 'member',
    body: spreadsheetBodySchema,
    response: spreadsheetPreviewSchema,
    handle: ({ dependencies, caller, body }) => previewSpreadsheet(dependencies, caller, body),
  }),
  defineRoute({
    ...sharedSettings,
    path: '/imports/spreadsheet',
    summary: "Import a CSV or XLSX file; 400 while one of the preview's questions is unanswered",
    access: 'member',
    body: spreadsheetBodySchema,
    response: importReportSchema,
    handle: ({ dependencies, caller, body }) => importSpreadsheet(dependencies, caller, body),
  }),
];
