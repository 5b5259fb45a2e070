import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { context } from '../../../test/context.ts';
import { createAgent, createMember, createOwner, createUser } from '../../../test/factories.ts';
import { createPairingCode, pairExtension, redeemCode } from '../../../test/pairing.ts';
import { pairedBrowsers, pairingCodes } from '../../db/schema/pairing.ts';
import { users } from '../../db/schema/users.ts';
import { MINUTE_MS } from '../../lib/clock.ts';

const TOUR_URL = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';

async function listBrowsers(user) {
  return (await user.get('/paired-browsers').expect(200)).body.items;
}

describe('pairing codes', () => {
  it('issues eight unambiguous characters for ten minutes', async () => {
    const response = await (await createOwner()).post('/pairing-codes');

    expect(response.body).toEqual({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{4}-[2-9A-HJKMNP-Z]{4}$/),
      expiresInSeconds: 600,
    });
  });

  it('refuses a user without a studio', async () => {
    expect((await (await createUser()).post('/pairing-codes')).status).toBe(403);
  });

  it('accepts the code in lower case and without its hyphen', async () => {
    const code = await createPairingCode(await createOwner());

    expect((await redeemCode(code.toLowerCase().replace('-', ' '))).status).toBe(201);
  });

  it('answers a wrong code with a field error', async () => {
    await createPairingCode(await createOwner());

    const response = await redeemCode('0000-0000');

    expect(response.status).toBe(400);
    expect(response.body.errors).toEqual([
      { field: 'code', message: 'That code is wrong or has expired. Check it in the app.' },
    ]);
  });

  it('lets one of two simultaneous attempts use a code', async () => {
    const code = await createPairingCode(await createOwner());

    const responses = await Promise.all([redeemCode(code), redeemCode(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 201],
    [10 * MINUTE_MS, 400],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const code = await createPairingCode(await createOwner());
    context.clock.advance(ageMs);

    expect((await redeemCode(code)).status).toBe(expectedStatus);
  });

  it('ends the previous code when the user gets a new one', async () => {
    const owner = await createOwner();
    const previousCode = await createPairingCode(owner);
    await createPairingCode(owner);

    expect((await redeemCode(previousCode)).status).toBe(400);
  });

  it('refuses even the right code after ten attempts from one address', async () => {
    const code = await createPairingCode(await createOwner());
    for (let attempt = 0; attempt < 10; attempt += 1) await redeemCode('0000-0000').expect(400);

    expect((await redeemCode(code)).status).toBe(429);
  });

  it('stores neither a code nor a token in clear', async () => {
    const owner = await createOwner();
    const { token } = await pairExtension(owner);
    const code = await createPairingCode(owner);

    const storedText = JSON.stringify([
      await context.db.select().from(pairingCodes),
      await context.db.select().from(pairedBrowsers),
    ]);

    expect(storedText).not.toContain(token);
    expect(storedText).not.toMatch(new RegExp(code.replace('-', '-?')));
  });
});

describe('an extension token', () => {
  it("imports into its user's studio with the source extension", async () => {
    const owner = await createOwner({ plan: 'studio' });
    const extension = await pairExtension(await createMember(owner));

    await extension
      .post('/imports/links')
      .send({ links: [{ url: TOUR_URL, title: 'Smith loft' }] });

    const { items } = (await owner.get('/tours')).body;
    expect(items).toMatchObject([{ title: 'Smith loft', source: 'extension', termEndDate: null }]);
  });

  it('is refused on every other protected route of openapi.json', async () => {
    const extension = await pairExtension(await createOwner());
    const { paths } = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url)));
    const acceptedRoutes = [];

    for (const [path, operations] of Object.entries(paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        if (!operation.security?.length) continue;
        const response = await extension[method](path.replace(/\{\w+\}/g, crypto.randomUUID()));
        if (response.status !== 401) acceptedRoutes.push(`${method} ${path}`);
      }
    }

    expect(acceptedRoutes.sort()).toEqual([
      'get /extension/settings',
      'post /extension/identify-links',
      'post /imports/links',
      'post /imports/links/preview',
    ]);
  });

  it('is not a refresh token', async () => {
    const { token } = await pairExtension(await createOwner());

    const response = await createAgent().post('/auth/refresh').send({ refreshToken: token });

    expect(response.status).toBe(401);
  });

  it('ends when the extension disconnects', async () => {
    const extension = await pairExtension(await createOwner());

    await createAgent().post('/extension/disconnect').send({ token: extension.token }).expect(204);

    expect((await extension.get('/extension/settings')).status).toBe(401);
  });

  it('ends when the owner removes its member', async () => {
    const owner = await createOwner({ plan: 'studio' });
    const member = await createMember(owner);
    const extension = await pairExtension(member);

    await owner.delete(`/members/${member.userId}`).expect(204);

    expect((await extension.get('/extension/settings')).status).toBe(401);
  });

  it('does not follow its user to another studio', async () => {
    const member = await createMember(await createOwner({ plan: 'studio' }));
    const extension = await pairExtension(member);
    const { studioId } = await createOwner({ plan: 'studio' });

    await context.db.update(users).set({ studioId }).where(eq(users.id, member.userId));

    expect((await extension.get('/extension/settings')).status).toBe(401);
  });
});

describe('paired browsers', () => {
  async function createPairedStudio() {
    const owner = await createOwner({ plan: 'studio' });
    const member = await createMember(owner, { displayName: 'Sam Okafor' });
    await pairExtension(owner, 'Chrome on Mac');
    context.clock.advance(MINUTE_MS);
    const memberExtension = await pairExtension(member, 'Edge on Windows');
    const [memberBrowser, ownerBrowser] = await listBrowsers(owner);
    return {
      owner,
      member,
      outsider: await createOwner(),
      memberExtension,
      memberBrowser,
      ownerBrowser,
    };
  }

  it.each([
    ['owner', ['Edge on Windows', 'Chrome on Mac']],
    ['member', ['Edge on Windows']],
    ['outsider', []],
  ])('lists for the %s %j', async (role, expectedNames) => {
    const studio = await createPairedStudio();

    const browsers = await listBrowsers(studio[role]);

    expect(browsers.map((browser) => browser.name)).toEqual(expectedNames);
  });

  it('says who paired a browser and when it was last used', async () => {
    const { member, memberExtension } = await createPairedStudio();
    context.clock.advance(MINUTE_MS);

    await memberExtension.get('/extension/settings');

    expect(await listBrowsers(member)).toEqual([
      {
        id: expect.any(String),
        name: 'Edge on Windows',
        userId: member.userId,
        userName: 'Sam Okafor',
        createdAt: '2027-01-10T12:01:00.000Z',
        lastUsedAt: '2027-01-10T12:02:00.000Z',
      },
    ]);
  });

  it.each(['owner', 'member'])("lets the %s revoke the member's browser", async (role) => {
    const studio = await createPairedStudio();

    await studio[role].delete(`/paired-browsers/${studio.memberBrowser.id}`).expect(204);

    expect((await studio.memberExtension.get('/extension/settings')).status).toBe(401);
  });

  it.each(['member', 'outsider'])(
    "answers 404 when the %s revokes the owner's browser",
    async (role) => {
      const studio = await createPairedStudio();

      const response = await studio[role].delete(`/paired-browsers/${studio.ownerBrowser.id}`);

      expect(response.status).toBe(404);
    },
  );
});

describe('link rules for the extension', () => {
  it("gives the studio's name and the known hosts' domains", async () => {
    const extension = await pairExtension(await createOwner({ name: 'North Lens' }));

    expect((await extension.get('/extension/settings')).body).toEqual({
      studioName: 'North Lens',
      platformDomains: expect.arrayContaining(['matterport.com', 'youriguide.com', 'kuula.co']),
    });
  });

  it.each([
    ['https://my.matterport.com/models/k3Vd8Qp2Lxa', 'matterport:k3Vd8Qp2Lxa', true],
    ['https://youriguide.com/terms/', 'youriguide.com/terms', false],
    ['https://tours.example/viewer?token=aaa', 'tours.example/viewer?token=aaa', false],
    ['Smith loft', null, false],
  ])('identifies %s', async (link, urlKey, isTourPage) => {
    const extension = await pairExtension(await createOwner());

    const response = await extension.post('/extension/identify-links').send({ links: [link] });

    expect(response.body.items).toEqual([{ urlKey, isTourPage }]);
  });
});
