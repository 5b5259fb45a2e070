import { readFileSync, writeFileSync } from 'node:fs';
import { routes } from '../src/routes.ts';
import { createOpenApiDocument } from './openapi-document.ts';

const outputUrl = new URL('../openapi.json', import.meta.url);
const documentJson = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputUrl, documentJson);
} else if (readFileSync(outputUrl, 'utf8') !== documentJson) {
  console.error('server/openapi.json is stale. Run `npm run generate`.');
  process.exitCode = 1;
}
