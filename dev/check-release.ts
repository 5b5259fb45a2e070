// Fails when the exported app bundles or the server build contain development or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\./;
const DEV_SERVER_CODE_PATTERN = /['"`./](dev|test)\/[a-z]/;

function listFiles(directory: string, extension: string): string[] {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
  assert.notEqual(files.length, 0, `${directory} holds no ${extension} file`);
  return files;
}

for (const platform of ['ios', 'android']) {
  const sources = listFiles(`dist/_expo/static/js/${platform}`, '.map').flatMap(
    (file): string[] => JSON.parse(readFileSync(file, 'utf8')).sources,
  );
  assert.ok(sources.includes('/src/app.tsx'), `The ${platform} source map lacks /src/app.tsx`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
}

const devServerFiles = listFiles('server/dist', '.js').filter(
  (file) =>
    file.endsWith('.test.js') || DEV_SERVER_CODE_PATTERN.test(file + readFileSync(file, 'utf8')),
);
assert.deepEqual(
  devServerFiles,
  [],
  `The server build has dev code in ${devServerFiles.join(', ')}`,
);

console.log('The iOS bundle, the Android bundle and the server build contain no dev code.');
