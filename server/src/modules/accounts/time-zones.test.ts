import { expect, it } from 'vitest';
import { createOwner } from '../../../test/factories.ts';
import { newStudioSchema } from '../studios/schemas.ts';

async function fetchTimeZones() {
  return (await (await createOwner()).get('/time-zones').expect(200)).body.items;
}

it('lists a zone with the names that people search for', async () => {
  expect(await fetchTimeZones()).toContainEqual(
    expect.objectContaining({
      name: 'Asia/Kolkata',
      aliases: expect.arrayContaining(['Asia/Calcutta']),
      countryName: 'India',
      cityNames: expect.arrayContaining(['Mumbai']),
    }),
  );
});

it('lists only zones that a studio accepts', async () => {
  const timeZones = await fetchTimeZones();

  expect(
    timeZones.filter(({ name }) => !newStudioSchema.shape.timeZone.safeParse(name).success),
  ).toEqual([]);
});
