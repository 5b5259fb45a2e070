import { describe, expect, it } from 'vitest';
import { context } from '../../../test/context.ts';
import { createOwner } from '../../../test/factories.ts';
import { DAY_MS } from '../../lib/clock.ts';
import { runSetPlanCommand } from './set-plan-command.ts';

function runCommand(commandLine) {
  return runSetPlanCommand(context, commandLine.split(' '));
}

describe('set-plan', () => {
  it.each([
    ['pro 2027-11-03', 'pro', '2027-11-03T23:59:59.999Z'],
    ['studio never', 'studio', null],
    ['free', 'free', null],
  ])('applies "%s"', async (planArguments, plan, planExpiresAt) => {
    const owner = await createOwner({ slug: 'north-lens', planExpiresAt: new Date('2027-02-01') });

    await runCommand(`north-lens ${planArguments}`);

    expect((await owner.get('/studio')).body).toMatchObject({ plan, planExpiresAt });
  });

  it('reports the studio that it changed', async () => {
    await createOwner({ slug: 'north-lens' });

    expect(await runCommand('north-lens studio never')).toBe(
      'North Lens (north-lens): plan studio, expires never',
    );
  });

  it('leaves other studios unchanged', async () => {
    await createOwner({ slug: 'north-lens' });
    const outsider = await createOwner({ plan: 'free' });

    await runCommand('north-lens studio never');

    expect((await outsider.get('/studio')).body.plan).toBe('free');
  });

  it('is not undone by a receipt that was bought earlier', async () => {
    const owner = await createOwner({ slug: 'north-lens' });
    const { receipt } = context.store.issueReceipt('pro');
    context.clock.advance(DAY_MS);
    await runCommand('north-lens studio never');

    const response = await owner.post('/billing/verify').send({ receipt });

    expect(response.body.plan).toBe('studio');
  });

  it.each([
    ['north-lens pro', 'Usage:'],
    ['north-lens gold never', 'Usage:'],
    ['north-lens pro 2027-02-30', 'Usage:'],
    ['north-lens free 2027-11-03', 'Usage:'],
    ['north-lens pro 2026-11-03', 'is in the past'],
    ['south-lens pro never', 'No studio has the slug "south-lens".'],
  ])('refuses "%s"', async (commandLine, expectedMessage) => {
    await createOwner({ slug: 'north-lens' });

    await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
  });
});
