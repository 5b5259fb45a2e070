import { expect, it } from 'vitest';
import { createReminders } from '../../src/modules/alerts/reminders.ts';
import { context } from '../../test/context.ts';
import { seedDemoIfEmpty } from './seed.ts';

it('leaves no reminder due for the seeded tours', async () => {
  await seedDemoIfEmpty(context);

  expect(await createReminders(context)).toBe(0);
});
