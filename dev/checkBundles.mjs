// Prints the size of each bundle that `expo export` wrote, and fails if one holds development code
// or a module that metro.config.js or .env should exclude.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const APP_SOURCE = '/src/AppRoot.tsx';
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|node_modules\/react-native-web)\/|\.test\.tsx?$/;
const EXCLUDED_SOURCE = /\/zod\/v4\/locales\/(?!en\.)|\/material-symbols\//;

const readJson = (fileName) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

function formatSize(fileNames) {
  const byteCount = [...new Set(fileNames)].reduce(
    (sum, fileName) => sum + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes(APP_SOURCE))
    throw new Error(`The ${platform} source map lacks "${APP_SOURCE}".`);
  const unexpectedSources = sources.filter(
    (source) => DEVELOPMENT_SOURCE.test(source) || EXCLUDED_SOURCE.test(source),
  );
  if (unexpectedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle includes development or excluded code: ${unexpectedSources.join(', ')}.`,
    );
  }
  console.log(
    `${platform}: bundle ${formatSize([bundle])}, assets ${formatSize(assets.map((asset) => asset.path))}`,
  );
}
