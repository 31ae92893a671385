const assert = require('node:assert/strict');
const { globSync, readFileSync, statSync } = require('node:fs');

const MAX_BUNDLE_BYTES = 9_000_000;

/** A CommonJS copy beside the ES module would have its own instance and React contexts. */
const DUPLICATE_PATTERN =
  /\/node_modules\/(@reduxjs\/toolkit|i18next|react-hook-form|react-i18next|react-redux|zod)\/.*(cjs|commonjs)/;

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter(source => /^\/(dev|tests)\//.test(source));
  const duplicateSources = sources.filter(source => DUPLICATE_PATTERN.test(source));

  assert.ok(sources.includes('/index.tsx'), `${bundlePath}.map has no root-relative sources`);
  assert.deepEqual(developmentSources, [], `The ${platform} bundle includes dev/ or tests/`);
  assert.deepEqual(duplicateSources, [], `The ${platform} bundle includes a package twice`);
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${platform} bundle size=${size} exceeds ${MAX_BUNDLE_BYTES}`
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/ or tests/`);
}
