import type { Browser } from 'playwright-core';

const SHEET_WIDTH = 2500;
const ROWS_PER_SHEET = 2;
const GAP = 20;

export type Screenshot = { name: string; width: number; image: Buffer };

function renderFigure({ name, width, image }: Screenshot): string {
  return `<figure style="margin: 0; width: ${width}px">
    <figcaption style="padding: 6px 12px">${name}</figcaption>
    <img width="${width}" style="border-radius: 28px" src="data:image/png;base64,${image.toString('base64')}">
  </figure>`;
}

/** Lays screenshots side by side in `<pathPrefix>-<width>-<n>.png`, and returns the paths. */
export async function saveContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 600 } });
  const paths = [];
  for (const width of new Set(screenshots.map((screenshot) => screenshot.width))) {
    const figures = screenshots
      .filter((screenshot) => screenshot.width === width)
      .map(renderFigure);
    const figuresPerSheet = ROWS_PER_SHEET * Math.floor((SHEET_WIDTH - GAP) / (width + GAP));
    for (let sheetNumber = 1; figures.length > 0; sheetNumber += 1) {
      await page.setContent(`<body style="margin: 0"><main style="display: inline-flex; flex-wrap: wrap; gap: ${GAP}px; padding: ${GAP}px;
        background: #d9dedc; font: 16px sans-serif">${figures.splice(0, figuresPerSheet).join('')}</main>`);
      const path = `${pathPrefix}-${width}-${sheetNumber}.png`;
      await page.locator('main').screenshot({ path });
      paths.push(path);
    }
  }
  await page.close();
  return paths;
}
