import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../src/db/queries.ts';
import { clients } from '../../src/db/schema/clients.ts';
import { renewals } from '../../src/db/schema/renewals.ts';
import { studios, type StudioRow } from '../../src/db/schema/studios.ts';
import { tours } from '../../src/db/schema/tours.ts';
import { users } from '../../src/db/schema/users.ts';
import { addDays, addMonths, getDateInTimeZone } from '../../src/lib/calendar-date.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/clock.ts';
import { DEFAULT_CURRENCY } from '../../src/lib/money.ts';
import { getClientNameKey } from '../../src/modules/clients/service.ts';
import { createTermEnd } from '../../src/modules/tours/terms.ts';
import { createLinkColumns } from '../../src/modules/tours/tour-links.ts';
import type { FakeDependencies } from '../fake-dependencies.ts';
import { createIdentity } from '../fake-identity-provider.ts';
import { seedInvites } from '../members.ts';
import { seedAlerts } from './alerts.ts';
import { createExampleLink } from './example-link.ts';
import { seedMonitoring } from './monitoring.ts';
import { PRO_STUDIO } from './pro-studio.ts';
import { DOWNGRADED_STUDIO, FREE_STUDIO, TEAM_STUDIO } from './small-studios.ts';
import type { DemoStudio, DemoTour } from './types.ts';

const STUDIO_AGE_MS = 800 * DAY_MS;

function createTourRow(studio: StudioRow, now: Date, demoTour: DemoTour) {
  const { clientName, daysLeft, renewalStatus, url, host = 'matterport', ...columns } = demoTour;
  const today = getDateInTimeZone(now, studio.timeZone);
  const termEndDate = daysLeft === undefined ? null : addDays(today, daysLeft);
  return {
    id: randomUUID(),
    studioId: studio.id,
    ...createLinkColumns(createExampleLink(demoTour.title, url), host),
    ...createTermEnd({ ...studio, today }, termEndDate),
    currency: DEFAULT_CURRENCY,
    health: 'online' as const,
    nextCheckAt: now,
    createdAt: studio.createdAt,
    updatedAt: now,
    ...columns,
  };
}

function createRenewalRow(tour: ReturnType<typeof createTourRow>, demoTour: DemoTour) {
  if (!demoTour.renewalStatus || !tour.termEndDate || !tour.termMonths) return null;
  const previousEnd = addMonths(tour.termEndDate, -tour.termMonths);
  return {
    tourId: tour.id,
    previousEnd,
    newEnd: tour.termEndDate,
    price: tour.renewalPrice,
    currency: tour.currency,
    invoiceStatus: demoTour.renewalStatus,
    previousInvoiceStatus: 'to_invoice' as const,
    previousInvoiceTerm: 'next' as const,
    createdAt: new Date(`${addDays(previousEnd, -2)}T12:00Z`),
  };
}

async function seedStudio({ db, clock }: FakeDependencies, demo: DemoStudio): Promise<void> {
  const now = clock.now();
  const createdAt = addMilliseconds(now, -STUDIO_AGE_MS);
  const studio = await db
    .insert(studios)
    .values({
      ...demo.studio,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      planExpiresAt: demo.planDaysLeft ? addMilliseconds(now, demo.planDaysLeft * DAY_MS) : null,
      createdAt,
    })
    .returning()
    .then(getOnlyRow);
  const ownership = { studioId: studio.id, createdAt };

  const owner = await db
    .insert(users)
    .values({ ...createIdentity(demo.ownerEmail), ...ownership, role: 'owner' })
    .returning()
    .then(getOnlyRow);
  for (const email of demo.memberEmails ?? []) {
    await db.insert(users).values({ ...createIdentity(email), ...ownership, role: 'member' });
  }

  const clientIdByName = new Map<string | undefined, string>();
  for (const client of demo.clients) {
    const id = randomUUID();
    const nameKey = getClientNameKey(client.name);
    await db.insert(clients).values({ ...client, ...ownership, id, nameKey });
    clientIdByName.set(client.name, id);
  }

  for (const [index, demoTour] of demo.tours.entries()) {
    const tour = createTourRow(studio, now, demoTour);
    const clientId = clientIdByName.get(demoTour.clientName);
    await db.insert(tours).values({ ...tour, clientId, galleryOrder: index });
    const renewal = createRenewalRow(tour, demoTour);
    if (renewal) await db.insert(renewals).values({ ...renewal, createdBy: owner.id });
  }
}

export async function seedDemoIfEmpty(rootDependencies: FakeDependencies): Promise<void> {
  await rootDependencies.db.transaction(async (tx) => {
    if ((await tx.$count(users)) > 0) return;
    const dependencies = { ...rootDependencies, db: tx };
    for (const demo of [PRO_STUDIO, FREE_STUDIO, TEAM_STUDIO, DOWNGRADED_STUDIO]) {
      await seedStudio(dependencies, demo);
    }
    await seedInvites(dependencies);
    await seedMonitoring(dependencies);
    await seedAlerts(dependencies);
  });
}
