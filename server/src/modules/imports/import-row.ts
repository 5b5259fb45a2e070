import type { TourRow } from '../../db/schema/tours.ts';
import type { TourLink } from '../links/parse-tour-link.ts';

type OptionalTourFields = Pick<
  TourRow,
  | 'title'
  | 'host'
  | 'notes'
  | 'termEndDate'
  | 'termAnchorDay'
  | 'termMonths'
  | 'renewalPrice'
  | 'currency'
  | 'invoiceStatus'
  | 'invoiceTerm'
  | 'inGallery'
  | 'galleryOrder'
  | 'isArchived'
>;

/** Validated values. A field that the input leaves empty is undefined. */
export type ImportValues = {
  [Field in keyof OptionalTourFields]?: NonNullable<OptionalTourFields[Field]>;
} & {
  clientName?: string;
  clientCompany?: string;
  clientEmail?: string;
  clientPhone?: string;
};

/** One tour of any source: a spreadsheet, pasted text or the extension. */
export interface ImportRow {
  rowNumber: number;
  link: TourLink | null;
  values: ImportValues;
  /** A row with any error is not imported. A row without a link always has one. */
  errors: string[];
  warnings: string[];
}
