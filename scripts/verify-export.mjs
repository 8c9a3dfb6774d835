// Verifies the production export in dist/: no development code, a bounded size, only the used fonts.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 5_500_000;
/** The fonts of `fontAssets` in src/styles/typography.ts: four weights of Inter, and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = statSync(`dist/${bundle}`).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;

  assert.ok(sources.includes('/App.tsx'), `${platform}: source paths must be relative to the root`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${platform}: the bundle must hold no development code`,
  );
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTES,
    `${platform}: ${byteCount} bytes exceeds ${MAX_BUNDLE_BYTES}`,
  );
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `${platform}: unexpected font count ${fontCount}`);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${fontCount} fonts, no development code`,
  );
}
