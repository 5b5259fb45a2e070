import type { Browser } from 'playwright-core';

const SCREENSHOTS_PER_SHEET = 10;
const SHEET_WIDTH = 2100;

export type Screenshot = { name: string; image: Buffer };

function renderFigure({ name, image }: Screenshot, width: number): string {
  return `<figure style="margin: 0; width: ${width}px">
    <figcaption style="padding: 6px 12px">${name}</figcaption>
    <img width="${width}" style="border-radius: 28px" src="data:image/png;base64,${image.toString('base64')}">
  </figure>`;
}

/** Lays screenshots side by side in `<pathPrefix>-<n>.png`, and returns the paths. */
export async function saveContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  width: number,
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 600 } });
  const paths = [];
  for (let start = 0; start < screenshots.length; start += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots
      .slice(start, start + SCREENSHOTS_PER_SHEET)
      .map((screenshot) => renderFigure(screenshot, width));
    await page.setContent(`<main style="display: inline-flex; flex-wrap: wrap; gap: 20px; padding: 16px;
      background: #d9dedc; font: 16px sans-serif">${figures.join('')}</main>`);
    const path: string = `${pathPrefix}-${paths.length + 1}.png`;
    await page.locator('main').screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
