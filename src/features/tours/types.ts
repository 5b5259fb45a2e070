import type { RequestBody, Schemas } from '@/api/types';

export type Tour = Schemas['Tour'];
export type Renewal = Schemas['Renewal'];
export type InvoiceStatus = Tour['invoiceStatus'];
export type UnsettledRenewal = Tour['unsettledRenewals'][number];
export type TourInput = RequestBody<'post', '/tours'>;
export type TourChanges = RequestBody<'patch', '/tours/{id}'>;
export type BulkTourChanges = RequestBody<'post', '/tours/bulk-update'>['changes'];
export type InvoiceStatusChanges = RequestBody<'put', '/invoice-statuses'>;
