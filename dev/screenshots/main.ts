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
import type { Scenarios } from './scenario';
import { createScenarioContext, openPhonePage, type PhoneWidth } from './scenario-context';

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
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    widths: { type: 'string', default: '390' },
    output: { type: 'string', default: 'screenshots' },
  },
});
const widths = z.array(z.literal([320, 390, 430])).parse(options.widths.split(',').map(Number));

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

/** Returns the Expo process that it started, or `null` when the preview is already served. */
async function startPreview() {
  const statusUrl = `${PREVIEW_URL}/status`;
  if (await isResponding(statusUrl)) return null;
  const expo = spawn('expo', ['start', 'dev', '--go', '--port', PREVIEW_PORT], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await waitUntilResponding(statusUrl, expo);
  return expo;
}

async function captureFeature(
  browser: Browser,
  serverUrl: string,
  feature: string,
  width: PhoneWidth,
) {
  const { scenarios }: { scenarios: Scenarios } = await import(`./scenarios/${feature}.ts`);
  const screenshots: Screenshot[] = [];

  for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
    if (!isSelected(feature, scenarioName)) continue;
    const label = `${feature}/${scenarioName} at ${width}`;
    const page = await openPhonePage(browser, width, serverUrl);
    page.on('pageerror', (error) => console.error(`${label}: ${error.message}`));

    async function saveScreenshot(name: string) {
      const imagePath = path.join(options.output, feature, `${name}-${width}.png`);
      screenshots.push({ name, image: await page.screenshot({ path: imagePath }) });
    }

    try {
      await runScenario(
        createScenarioContext({ page, previewUrl: PREVIEW_URL, serverUrl, saveScreenshot }),
      );
    } catch (error) {
      console.error(`${label} failed: ${error}`);
      process.exitCode = 1;
      await saveScreenshot(`${scenarioName}-FAILED`);
    }
    await page.close();
  }

  const pathPrefix = path.join(options.output, `${feature}-${width}`);
  console.log((await saveContactSheets(browser, screenshots, width, pathPrefix)).join('\n'));
}

async function captureScreenshots() {
  const features = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.basename(fileName, '.ts'))
    .filter((feature) => isSelected(feature));
  if (features.length === 0) throw new Error(`No scenario file matches ${filters.join(', ')}`);

  const expo = await startPreview();
  process.on('exit', () => expo?.kill());
  const browser = await launchChromium();
  const server = await startTemporaryServer({ hasDemo: true });
  try {
    for (const feature of features) {
      for (const width of widths) await captureFeature(browser, server.url, feature, width);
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
