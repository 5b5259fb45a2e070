import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../http/errors.ts';
import type { Member } from '../auth/caller.ts';
import { getHostName } from '../links/parse-tour-link.ts';
import { changeStudio, loadStudioContext, type Studio } from '../studios/studio-context.ts';
import type { ImportRow } from './import-row.ts';
import { planImport, type ImportPlan } from './plan-import.ts';
import type { ImportOutcome, ImportReport, SpreadsheetBody } from './schemas.ts';
import { readSpreadsheet } from './sources/spreadsheet.ts';
import { getDefaultCurrency, writeImport } from './write-import.ts';

type Importer = Member & { isExtension?: boolean };

export function previewRows(dependencies: Dependencies, importer: Importer, rows: ImportRow[]) {
  return changeStudio(dependencies, importer, async (context) =>
    createReport(context.studio, importer, await planImport(context, rows)),
  );
}

export function importRows(dependencies: Dependencies, importer: Importer, rows: ImportRow[]) {
  return changeStudio(dependencies, importer, async (context) => {
    const plan = await planImport(context, rows);
    await writeImport(context, plan, importer.isExtension ? 'extension' : 'app');
    return createReport(context.studio, importer, plan);
  });
}

export async function previewSpreadsheet(
  dependencies: Dependencies,
  member: Member,
  body: SpreadsheetBody,
) {
  const { rows, layout } = await readUpload(dependencies, member, body);
  return { layout, report: await previewRows(dependencies, member, rows) };
}

export async function importSpreadsheet(
  dependencies: Dependencies,
  member: Member,
  body: SpreadsheetBody,
) {
  const { rows, layout } = await readUpload(dependencies, member, body);
  if (!layout.hasLinkColumn) {
    throw createFieldError('options.fields', 'Choose the column that holds the tour links.');
  }
  if (layout.dateQuestion?.answer === null) {
    throw createFieldError('options.dateOrder', 'Say whether the day or the month comes first.');
  }
  if (layout.decimalQuestion?.answer === null) {
    throw createFieldError('options.decimalSeparator', 'Say how the prices are written.');
  }
  return importRows(dependencies, member, rows);
}

/** The file is read before the transaction begins, so that it does not hold the studio's lock. */
async function readUpload(dependencies: Dependencies, member: Member, body: SpreadsheetBody) {
  const defaultCurrency = await getDefaultCurrency(await loadStudioContext(dependencies, member));
  const content = Buffer.from(body.contentBase64, 'base64');
  return readSpreadsheet(content, { ...body.options, defaultCurrency });
}

function createReport(studio: Studio, importer: Importer, plan: ImportPlan): ImportReport {
  const countRows = (outcome: ImportOutcome) =>
    plan.rows.filter((row) => row.outcome === outcome).length;
  return {
    counts: {
      new: countRows('new'),
      updated: countRows('updated'),
      existing: countRows('existing'),
      duplicate: countRows('duplicate'),
      overLimit: countRows('over_limit'),
      invalid: countRows('invalid'),
    },
    newClientCount: plan.newClients.size,
    areClientsSkipped:
      !studio.hasPaidFeatures && plan.rows.some(({ row }) => row.values.clientName),
    tourLimit: studio.tourLimit,
    rows: plan.rows.map(
      ({ row: { rowNumber, link, values }, outcome, messages, conflicts = [] }) => ({
        rowNumber,
        outcome,
        title: values.title ?? link?.url ?? '',
        url: link?.url ?? null,
        hostName: link && getHostName(link.url, values.host ?? link.host),
        // An extension token may import, but may not read what the studio has stored.
        messages: importer.isExtension ? messages : [...messages, ...conflicts],
        values: {
          clientName: studio.hasPaidFeatures ? values.clientName : undefined,
          termEndDate: values.termEndDate,
          termMonths: values.termMonths,
          renewalPrice: values.renewalPrice,
          currency: values.currency,
          invoiceStatus: values.invoiceStatus,
        },
      }),
    ),
  };
}
