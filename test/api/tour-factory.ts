import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { Tour, UnsettledRenewal } from '@/features/tours/types';
import { type CalendarDate, toCalendarDate } from '@/lib/dates';

/** Builds an online tour without a client, term or price. */
export function buildTour(overrides: Partial<Tour> = {}): Tour {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    url: `https://tours.example/${id}`,
    host: 'matterport',
    hostName: 'Matterport',
    title: 'Smith loft',
    notes: null,
    clientId: null,
    clientName: null,
    termEndDate: null,
    termAnchorDay: null,
    termMonths: null,
    nextTermEndDate: null,
    renewalPrice: null,
    currency: 'USD',
    invoiceStatus: 'none',
    invoiceTerm: 'next',
    renewalInvoiceStatus: 'to_invoice',
    unsettledRenewals: [],
    health: 'online',
    lastCheckedAt: null,
    consecutiveFailures: 0,
    isSoft404: false,
    inconclusiveSince: null,
    thumbnailUrl: null,
    inGallery: false,
    galleryOrder: 0,
    source: 'app',
    isArchived: false,
    isReadOnly: false,
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildUnsettledRenewal(overrides: Partial<UnsettledRenewal> = {}): UnsettledRenewal {
  return {
    id: randomUUID(),
    previousEnd: '2026-12-01',
    newEnd: '2027-12-01',
    price: '120.00',
    currency: 'USD',
    invoiceStatus: 'to_invoice',
    ...overrides,
  };
}

/** Returns the device's calendar date `dayCount` days from now. */
export function getDateInDays(dayCount: number): CalendarDate {
  return toCalendarDate(dayjs().add(dayCount, 'day').toDate());
}
