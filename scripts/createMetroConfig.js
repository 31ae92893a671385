const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/**
 * The imports of files in these directories are not inlined. In packages, inlining adds 0.3 MB of
 * bytecode and a second Redux Toolkit. In the engines, it adds a module lookup to each inner call.
 */
const EAGER_DIRECTORIES = [
  'node_modules',
  'src/domain/amounts',
  'src/domain/foods',
  'src/domain/labels',
  'src/domain/recipes',
  'src/domain/substitutes',
];

function listFiles(directory) {
  return readdirSync(path.join(__dirname, '..', directory), {
    recursive: true,
    withFileTypes: true,
  }).map(entry => path.join(entry.parentPath, entry.name));
}

/** Returns the bundler options that the phone builds and the preview share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  let blockList;
  // `inlineRequires` evaluates a module when one of its exports is first used.
  config.transformer.getTransformOptions = async () => {
    blockList ??= Object.fromEntries(
      EAGER_DIRECTORIES.flatMap(listFiles).map(filePath => [filePath, true])
    );
    return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
  };
  // Metro's own default, which Expo turns off. Without it, react-hook-form is bundled twice.
  config.resolver.unstable_resolveExportsFromPackageRoot = true;
  return config;
}

module.exports = { createMetroConfig };
