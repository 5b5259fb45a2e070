import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTemporaryServer } from '../../dev/temporary-server';
import { getHeading, launchExtensionBrowser, pressButton } from './extension-browser';
import { DASHBOARD_TOURS, PORTFOLIO_TOURS, startFixtureServer, TABLE_TOURS } from './fixture-pages';
import { createStudio } from './studio';

const LIBRARY = [...DASHBOARD_TOURS, ...TABLE_TOURS, ...PORTFOLIO_TOURS];

let server, fixtures, studio, browser;

beforeAll(async () => {
  server = await startTemporaryServer({ hasDemo: false });
  fixtures = await startFixtureServer();
  studio = await createStudio(server.url, 'studio');
  browser = await launchExtensionBrowser();
  await browser.pairWithServer(server.url, await studio.createPairingCode());
});

afterAll(() => Promise.all([browser?.context.close(), fixtures?.stop(), server?.stop()]));

/** Collects all three layouts as a user would, and returns the open popup. */
async function collectLibrary() {
  const { page, openPopup, getBadgeText } = browser;

  await page.goto(`${fixtures.url}/dashboard`);
  const dashboardPopup = await openPopup();
  await pressButton(dashboardPopup, 'Scan more');
  await dashboardPopup.getByRole('progressbar').waitFor();
  await dashboardPopup.close();
  await expect.poll(getBadgeText).toBe('150');

  await page.goto(`${fixtures.url}/table`);
  for (const tourCount of ['175', '200', '225']) {
    await expect.poll(getBadgeText).toBe(tourCount);
    await page.getByRole('link', { name: 'Next' }).click();
  }
  await expect.poll(getBadgeText).toBe('250');

  await page.goto(`${fixtures.url}/portfolio`);
  const popup = await openPopup();
  await expect.poll(() => getHeading(popup)).toBe('300 tours found');
  return popup;
}

const sortByUrl = (tours) => tours.toSorted((a, b) => a.url.localeCompare(b.url));

// Each test continues from the studio that the previous one left.
describe('a library of 300 tours', () => {
  it('is imported from three layouts with its titles', async () => {
    const popup = await collectLibrary();

    await pressButton(popup, 'Import 300 tours');

    await expect.poll(() => getHeading(popup)).toBe('300 tours imported');
    expect(sortByUrl(await studio.listTours())).toMatchObject(
      sortByUrl(LIBRARY).map(({ url, title }) => ({
        url,
        title,
        source: 'extension',
        termEndDate: null,
      })),
    );
    await Promise.all([popup.waitForEvent('close'), pressButton(popup, 'Done')]);
  });

  it('has nothing to add on a second run', async () => {
    const popup = await collectLibrary();

    expect(await popup.getByText('All already in your studio').isVisible()).toBe(true);
    expect(await popup.getByRole('button', { name: 'Nothing to import' }).isDisabled()).toBe(true);
    expect(await studio.listTours()).toHaveLength(300);
  });

  it('gets its dates and clients from a spreadsheet', async () => {
    const expectedTours = LIBRARY.map(({ url }, index) => ({
      url,
      source: 'extension',
      clientName: index % 2 === 0 ? 'Oakline Realty' : 'Crestview Homes',
      termEndDate: `2028-03-${10 + (index % 20)}`,
    }));
    const rows = expectedTours.map((tour) => `${tour.url},${tour.clientName},${tour.termEndDate}`);
    const csv = ['Link,Client,Term end', ...rows].join('\r\n');

    await studio.request('POST', '/imports/spreadsheet', { contentBase64: btoa(csv) });

    expect(sortByUrl(await studio.listTours())).toMatchObject(sortByUrl(expectedTours));
  });
});
