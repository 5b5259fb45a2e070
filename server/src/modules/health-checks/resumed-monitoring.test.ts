import { describe, expect, it } from 'vitest';
import { context } from '../../../test/context.ts';
import { createOwner, createTour, fetchTour, setStudioColumns } from '../../../test/factories.ts';
import { runCheckRounds } from '../../../test/health-checks.ts';
import { alerts } from '../../db/schema/alerts.ts';

function setArchived(owner, tour, isArchived) {
  return owner.patch(`/tours/${tour.id}`).send({ isArchived }).expect(200);
}

function setFreePlan(owner, _tour, isFree) {
  return setStudioColumns(owner, { plan: isFree ? 'free' : 'pro' });
}

describe.each([
  ['it is restored from the archive', setArchived],
  ['its studio upgrades again', setFreePlan],
])('an offline tour, after %s', (_description, setPaused) => {
  async function createResumedOfflineTour() {
    const owner = await createOwner();
    const tour = await createTour(owner, { url: 'https://offline.example/loft' });
    await runCheckRounds(2);
    await setPaused(owner, tour, true);
    await runCheckRounds(2);
    await setPaused(owner, tour, false);
    return { owner, tour };
  }

  it('is online in the next run when its link works again', async () => {
    const { owner, tour } = await createResumedOfflineTour();
    context.fetcher.setBehavior(tour.url, 'live');

    await runCheckRounds(1);

    expect((await fetchTour(owner, tour)).health).toBe('online');
  });

  it('gets no second alert while its link still fails', async () => {
    await createResumedOfflineTour();

    await runCheckRounds(2);

    expect(await context.db.$count(alerts)).toBe(1);
  });
});
