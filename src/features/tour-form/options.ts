import type { Schemas } from '@/api/types';
import type { Option } from '@/components';
import type { InvoiceStatus } from '@/features/tours/types';

export type Host = Schemas['Host'];

export const HOST_OPTIONS: Option<Host>[] = [
  { value: 'matterport', label: 'Matterport' },
  { value: 'iguide', label: 'iGUIDE' },
  { value: 'realsee', label: 'Realsee' },
  { value: 'cloudpano', label: 'CloudPano' },
  { value: 'other', label: 'Other' },
];

export const INVOICE_STATUS_OPTIONS: Option<InvoiceStatus>[] = [
  { value: 'none', label: 'None' },
  { value: 'to_invoice', label: 'To invoice' },
  { value: 'invoiced', label: 'Invoiced' },
  { value: 'paid', label: 'Paid' },
];
