import type { clients } from '../../src/db/schema/clients.ts';
import type { studios } from '../../src/db/schema/studios.ts';
import type { InvoiceStatus, tours } from '../../src/db/schema/tours.ts';

export interface DemoTour extends Partial<typeof tours.$inferInsert> {
  title: string;
  clientName?: string;
  /** Counted from the day of seeding. Without it the tour has no term end date. */
  daysLeft?: number;
  /** Adds the renewal that began the current term, with this status. */
  renewalStatus?: InvoiceStatus;
}

export interface DemoStudio {
  studio: Omit<typeof studios.$inferInsert, 'createdAt' | 'timeZone' | 'planExpiresAt'>;
  planDaysLeft?: number;
  ownerEmail: string;
  memberEmails?: string[];
  clients: Pick<typeof clients.$inferInsert, 'name' | 'company' | 'email' | 'phone' | 'notes'>[];
  tours: DemoTour[];
}
