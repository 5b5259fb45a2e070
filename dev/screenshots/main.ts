// Usage: npm run screenshots -- [feature[/scenario]...] [--widths 320,390,430] [--output directory]
import { spawn } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from 'playwright-core';
import { z } from 'zod';

import { findChromium } from '../find-chromium';
import { startTemporaryServer } from '../temporary-server';
import { isResponding, waitUntilResponding } from '../wait-until-responding';
import { saveContactSheets, type Screenshot } from './contact-sheet';
import { openPhone, type Phone } from './phone';
import type { Scenarios } from './scenario';
import { createScenarioContext } from './scenario-context';

const PREVIEW_PORT = '8081';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
// The omnibox popups cost about 2 s of CPU a page. The others would use the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'MediaRouter',
  'DialMediaRouteProvider',
  'OptimizationHints',
  'Translate',
  'AutofillServerCommunication',
];
const SCENARIO_EVENTS = ['pageerror', 'request', 'requestfinished', 'requestfailed'];
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    widths: { type: 'string', default: '390' },
    output: { type: 'string', default: 'screenshots' },
  },
});
const widthSchema = z.literal([320, 390, 430]);
const widths = z.tuple([widthSchema], widthSchema).parse(options.widths.split(',').map(Number));

function isSelected(feature: string, scenario?: string): boolean {
  const matchesFilter = (filter: string) => {
    const [featureFilter, scenarioPrefix = ''] = filter.split('/');
    return featureFilter === feature && (scenario?.startsWith(scenarioPrefix) ?? true);
  };
  return filters.length === 0 || filters.some(matchesFilter);
}

function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  });
}

/** Starts Expo until this process exits, unless `npm run dev` already serves the preview. */
async function startPreview() {
  const statusUrl = `${PREVIEW_URL}/status`;
  if (await isResponding(statusUrl)) return;
  const expo = spawn('expo', ['start', 'dev', '--go', '--port', PREVIEW_PORT], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  process.on('exit', () => expo.kill());
  await waitUntilResponding(statusUrl, expo);
}

/** Runs each scenario once, at the first width. A capture resizes the page for the other widths. */
async function captureFeature(phone: Phone, serverUrl: string, feature: string) {
  const { page } = phone;
  const { scenarios }: { scenarios: Scenarios } = await import(`./scenarios/${feature}.ts`);
  const screenshots: Screenshot[] = [];

  async function saveScreenshots(name: string) {
    for (const width of widths) {
      await phone.setWidth(width);
      const imagePath = path.join(options.output, feature, `${name}-${width}.png`);
      screenshots.push({ name, width, image: await page.screenshot({ path: imagePath }) });
    }
    await phone.setWidth(widths[0]);
  }

  for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
    if (!isSelected(feature, scenarioName)) continue;
    const label = `${feature}/${scenarioName}`;
    page.on('pageerror', (error) => console.error(`${label}: ${error.message}`));
    try {
      await runScenario(createScenarioContext({ phone, serverUrl, saveScreenshots }));
    } catch (error) {
      console.error(`${label} failed: ${error}`);
      process.exitCode = 1;
      await saveScreenshots(`${scenarioName}-FAILED`);
      // The app may have crashed, so the next scenario loads it again.
      await page.goto('about:blank');
    }
    for (const event of SCENARIO_EVENTS) page.removeAllListeners(event);
    await phone.resetPage();
  }
  return screenshots;
}

async function captureScreenshots() {
  const features = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.basename(fileName, '.ts'))
    .filter((feature) => isSelected(feature));
  if (features.length === 0) throw new Error(`No scenario file matches ${filters.join(', ')}`);

  await startPreview();
  const browser = await launchChromium();
  const server = await startTemporaryServer({ hasDemo: true });
  try {
    const phone = await openPhone(browser, {
      previewUrl: PREVIEW_URL,
      serverUrl: server.url,
      width: widths[0],
    });
    for (const feature of features) {
      const screenshots = await captureFeature(phone, server.url, feature);
      const pathPrefix = path.join(options.output, feature);
      console.log((await saveContactSheets(browser, screenshots, pathPrefix)).join('\n'));
    }
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

captureScreenshots()
  .catch((error) => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(() => process.exit());
