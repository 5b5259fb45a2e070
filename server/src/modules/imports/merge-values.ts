import type { TourRow } from '../../db/schema/tours.ts';
import { getClientNameKey } from '../clients/service.ts';
import { INVOICE_STATUS_LABELS } from '../exports/labels.ts';
import { quoteText } from './cells/text.ts';
import type { ImportValues } from './import-row.ts';

export type StoredTour = TourRow & { clientName: string | null };

interface Merge {
  /** The row's values for the fields that the tour leaves empty. */
  fills: ImportValues;
  filledLabels: string[];
  /** One sentence for each stored value that differs from the row's and is kept. */
  conflicts: string[];
}

interface FieldRule {
  label: string;
  /** The fields that are filled together. */
  fields: (keyof ImportValues)[];
  /** Formats the field for comparison and display. Returns null when it is empty. */
  format: (values: { [Field in keyof ImportValues]?: ImportValues[Field] | null }) => string | null;
  isEqual?: (storedText: string, rowText: string) => boolean;
}

const MONTHS_FORMAT = new Intl.NumberFormat('en', {
  style: 'unit',
  unit: 'month',
  unitDisplay: 'long',
});

const FIELD_RULES: FieldRule[] = [
  { label: 'title', fields: ['title'], format: ({ title }) => title ?? null },
  {
    label: 'client',
    fields: ['clientName', 'clientCompany', 'clientEmail', 'clientPhone'],
    format: ({ clientName }) => clientName ?? null,
    isEqual: (storedName, rowName) => getClientNameKey(storedName) === getClientNameKey(rowName),
  },
  {
    label: 'term end',
    fields: ['termEndDate', 'termAnchorDay'],
    format: ({ termEndDate }) => termEndDate ?? null,
  },
  {
    label: 'term length',
    fields: ['termMonths'],
    format: ({ termMonths }) => (termMonths ? MONTHS_FORMAT.format(termMonths) : null),
  },
  {
    label: 'price',
    fields: ['renewalPrice', 'currency'],
    format: ({ renewalPrice, currency }) => (renewalPrice ? `${renewalPrice} ${currency}` : null),
  },
  {
    label: 'invoice status',
    fields: ['invoiceStatus', 'invoiceTerm'],
    format: ({ invoiceStatus }) =>
      invoiceStatus && invoiceStatus !== 'none' ? INVOICE_STATUS_LABELS[invoiceStatus] : null,
  },
  { label: 'notes', fields: ['notes'], format: ({ notes }) => notes ?? null },
];

/** Decides which of a row's values an existing tour takes. No stored value is ever replaced. */
export function mergeValues(tour: StoredTour, values: ImportValues): Merge {
  const merge: Merge = { fills: {}, filledLabels: [], conflicts: [] };
  const storedValues = { ...tour, title: tour.isTitlePending ? null : tour.title };
  const isOtherTerm = Boolean(
    tour.termEndDate && values.termEndDate && tour.termEndDate !== values.termEndDate,
  );

  for (const { label, fields, format, isEqual = Object.is } of FIELD_RULES) {
    const rowText = format(values);
    const storedText = format(storedValues);
    if (rowText === null) continue;
    if (storedText !== null) {
      if (isEqual(storedText, rowText)) continue;
      const conflict = `Keeps its ${label} ${quoteText(storedText)}, not ${quoteText(rowText)}.`;
      merge.conflicts.push(conflict);
    } else if (isOtherTerm && fields.includes('invoiceStatus')) {
      merge.conflicts.push(`Skips the status ${quoteText(rowText)}, which is for another term.`);
    } else {
      Object.assign(merge.fills, Object.fromEntries(fields.map((field) => [field, values[field]])));
      merge.filledLabels.push(label);
    }
  }

  // A flag is never empty: an old file must not publish or archive a tour again.
  if (values.inGallery === !tour.inGallery) {
    merge.conflicts.push(tour.inGallery ? 'Stays in the gallery.' : 'Stays out of the gallery.');
  }
  if (values.isArchived === !tour.isArchived) {
    merge.conflicts.push(tour.isArchived ? 'Stays archived.' : 'Stays active.');
  }
  return merge;
}
