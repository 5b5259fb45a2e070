import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTemporaryServer } from '../../dev/temporary-server';
import {
  getHeading,
  launchExtensionBrowser,
  pressButton,
  saveScreenshot,
  submitPairingForm,
} from './extension-browser';
import { DASHBOARD_TOURS, MARKUP_TITLE, startFixtureServer } from './fixture-pages';
import { createStudio } from './studio';

let server, fixtures, browser;

beforeAll(async () => {
  fixtures = await startFixtureServer();
});
afterAll(() => fixtures.stop());

/** Gives a group of tests its own server, so that their pairing attempts stay within the rate limit. */
function useServer() {
  beforeAll(async () => {
    server = await startTemporaryServer({ hasDemo: false });
  });
  afterAll(() => server.stop());
}

beforeEach(async () => {
  browser = await launchExtensionBrowser();
  await browser.page.goto(`${fixtures.url}/empty`);
});
afterEach(() => browser.context.close());

async function pairStudio(plan = 'studio') {
  const studio = await createStudio(server.url, plan);
  await browser.pairWithServer(server.url, await studio.createPairingCode());
  return studio;
}

async function openPopupAt(path, expectedHeading) {
  await browser.page.goto(fixtures.url + path);
  const popup = await browser.openPopup();
  await expectHeading(popup, expectedHeading);
  return popup;
}

function expectHeading(popup, expectedHeading) {
  return expect.poll(() => getHeading(popup)).toBe(expectedHeading);
}

describe('the connection', () => {
  useServer();

  it('shows a wrong code beside its field', async () => {
    const popup = await openPopupAt('/empty', 'Bring your whole library');
    await saveScreenshot(popup, 'pairing');

    await submitPairingForm(popup, server.url, '22222222');

    expect(await popup.getByRole('alert').innerText()).toBe(
      'That code is wrong or has expired. Check it in the app.',
    );
    await saveScreenshot(popup, 'wrong-code');
  });

  it('asks for a new code after the phone revokes the browser', async () => {
    const studio = await pairStudio();
    const [pairedBrowser] = (await studio.request('GET', '/paired-browsers')).items;
    await studio.request('DELETE', `/paired-browsers/${pairedBrowser.id}`);

    const popup = await openPopupAt('/empty', 'This browser was disconnected');
    await saveScreenshot(popup, 'revoked');
    await pressButton(popup, 'Connect again');

    expect(await popup.getByLabel('Server address').inputValue()).toBe(server.url);
  });

  it('revokes its token when the user disconnects', async () => {
    const studio = await pairStudio();
    const popup = await openPopupAt('/empty', 'No tours found yet');
    await saveScreenshot(popup, 'none-found');

    await pressButton(popup, 'Settings');
    await saveScreenshot(popup, 'settings');
    await pressButton(popup, 'Disconnect this browser');

    await expectHeading(popup, 'Bring your whole library');
    expect((await studio.request('GET', '/paired-browsers')).items).toEqual([]);
  });

  it('keeps the tours that it collects while the server is unreachable', async () => {
    await pairStudio();
    await browser.context.route(`${server.url}/**`, (route) => route.abort());
    await Promise.all([
      browser.context.waitForEvent('requestfailed'),
      browser.page.goto(`${fixtures.url}/list?count=3`),
    ]);
    const popup = await openPopupAt('/table', 'No connection');
    await saveScreenshot(popup, 'no-connection');

    await browser.context.unrouteAll();
    await pressButton(popup, 'Try again');

    await expectHeading(popup, '28 tours found');
  });

  it('keeps the list when an import fails', async () => {
    await pairStudio();
    const popup = await openPopupAt('/list?count=12', '12 tours found');
    await browser.context.route(`${server.url}/imports/links`, (route) => route.abort());

    await pressButton(popup, 'Import 12 tours');

    expect(await popup.getByRole('alert').innerText()).toContain('Can’t reach Panokeep.');
    expect(await getHeading(popup)).toBe('12 tours found');
    await saveScreenshot(popup, 'import-failed');
  });

  it('finishes an import after the popup closes', async () => {
    await pairStudio();
    const popup = await openPopupAt('/list?count=118', '118 tours found');
    const heldRequest = new Promise((resolve) => {
      browser.context.route(`${server.url}/imports/links`, resolve);
    });
    await pressButton(popup, 'Import 118 tours');
    await expectHeading(popup, 'Importing 118 tours…');
    await saveScreenshot(popup, 'importing');

    await popup.close();
    await (await heldRequest).continue();

    const reopenedPopup = await browser.openPopupTab();
    await expectHeading(reopenedPopup, '118 tours imported');
    await saveScreenshot(reopenedPopup, 'summary');
  });
});

describe('collecting', () => {
  useServer();

  it('says so on a page that the browser keeps extensions out of', async () => {
    await pairStudio();
    await browser.page.goto('chrome://version/');

    const popup = await browser.openPopup();

    await expectHeading(popup, 'This page can’t be scanned');
    await saveScreenshot(popup, 'blocked-page');
  });

  it('shows the count while it scrolls, until the user stops it', async () => {
    await pairStudio();
    const popup = await openPopupAt('/list?count=5000', '5,000 tours found');
    await pressButton(popup, 'Scan more');
    await expectHeading(popup, '5,000 tours so far');
    await saveScreenshot(popup, 'scanning');

    await pressButton(popup, 'Stop and review');

    await expectHeading(popup, '5,000 tours found');
  });

  it('shows placeholder rows until the server answers', async () => {
    await pairStudio();
    await browser.context.route(`${server.url}/imports/links/preview`, () => undefined);

    const popup = await openPopupAt('/list?count=3', 'Looking for tours…');

    expect(await popup.getByRole('main').getAttribute('aria-busy')).toBe('true');
    await saveScreenshot(popup, 'loading');
  });

  it('does not follow the tab to another site', async () => {
    await pairStudio();
    await (await openPopupAt('/list?count=3', '3 tours found')).close();

    await browser.page.goto(`${fixtures.url.replace('127.0.0.1', 'localhost')}/table`);

    await openPopupAt('/list?count=4', '4 tours found');
    expect(await browser.getBadgeText()).toBe('4');
  });

  it('sends no unrelated link to the server', async () => {
    await pairStudio();
    const sentBodies = [];
    browser.context.on('request', (request) => sentBodies.push(request.postData()));

    await openPopupAt('/table', '25 tours found');

    expect(sentBodies.join()).toContain('youriguide.com/terms');
    expect(sentBodies.join()).not.toMatch(/bank\.example|127\.0\.0\.1/);
  });

  it('imports the links of an unknown host that the user picks', async () => {
    const studio = await pairStudio();
    const popup = await openPopupAt('/self-hosted', 'No tours found yet');

    await pressButton(popup, 'My tours are on another site');
    await popup.getByRole('checkbox', { name: /^tours\.example/ }).click();
    await popup.getByRole('checkbox', { checked: true }).waitFor();
    await saveScreenshot(popup, 'other-sites');
    await pressButton(popup, 'Review tours');
    await pressButton(popup, 'Import 3 tours');

    await expectHeading(popup, '3 tours imported');
    expect((await studio.listTours()).map((tour) => tour.hostName)).toEqual(
      Array(3).fill('tours.example'),
    );
  });
});

describe('the review', () => {
  useServer();

  it('marks tours that are already in the studio', async () => {
    const studio = await pairStudio();
    const { url, title } = DASHBOARD_TOURS[3];
    await studio.request('POST', '/tours', { url: `${url}&mls=1`, title });

    const popup = await openPopupAt('/list?count=124', '124 tours found');

    expect(await popup.getByText('123 new • 1 already in your studio').isVisible()).toBe(true);
    expect(await popup.getByRole('checkbox', { name: 'Already added' }).isDisabled()).toBe(true);
    await saveScreenshot(popup, 'review');
  });

  it("lets the user choose which tours fit the plan's limit", async () => {
    const studio = await pairStudio('free');
    const popup = await openPopupAt('/list?count=14', '14 tours found');
    await popup.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await saveScreenshot(popup, 'over-limit');

    await popup.getByRole('checkbox', { name: /^10 Alder Street/ }).click();
    await popup.getByRole('checkbox', { name: /^14 Linden Court/ }).click();
    await popup.getByRole('checkbox', { name: /^10 Alder Street.*Over the limit/ }).waitFor();
    await pressButton(popup, 'Import 10 tours');

    await expectHeading(popup, '10 tours imported');
    const numbers = (await studio.listTours()).map((tour) => parseInt(tour.title));
    expect(numbers.sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 14]);
  });

  it('keeps the selection when the popup closes', async () => {
    await pairStudio();
    const popup = await openPopupAt('/list?count=3', '3 tours found');
    await popup.getByRole('checkbox').first().click();
    await popup.getByRole('button', { name: 'Import 2 tours' }).waitFor();

    await popup.close();

    const reopenedPopup = await browser.openPopupTab();
    expect(await reopenedPopup.getByRole('button', { name: /^Import/ }).innerText()).toBe(
      'Import 2 tours',
    );
  });

  it('opens on the list once the summary has been seen', async () => {
    await pairStudio();
    const popup = await openPopupAt('/list?count=3', '3 tours found');
    await pressButton(popup, 'Import 3 tours');
    await expectHeading(popup, '3 tours imported');
    await popup.close();

    const reopenedPopup = await openPopupAt('/list?count=5', '5 tours found');

    expect(await reopenedPopup.getByText('2 new • 3 already in your studio').isVisible()).toBe(
      true,
    );
  });

  it('shows markup in a title as text', async () => {
    await pairStudio();

    const popup = await openPopupAt('/markup', '1 tour found');

    expect(await popup.getByText(MARKUP_TITLE).isVisible()).toBe(true);
  });

  it('holds 10,000 tours and renders only the visible rows', async () => {
    await pairStudio();

    const popup = await openPopupAt('/list?count=10050', '10,000 tours found');

    expect(await popup.getByRole('listitem').count()).toBeLessThan(30);
    expect(await popup.getByRole('status').innerText()).toContain('The list is full.');
    await saveScreenshot(popup, 'list-full');
  });
});
