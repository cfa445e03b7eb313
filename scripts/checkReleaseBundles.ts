// Usage: npm run test:bundles [-- --no-bytecode]
// Builds each platform's release bundle as Xcode and Gradle do, and checks which sources it contains.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BINARY_DIRECTORY } from '../bench/hermes/runOnHermes';
import { formatByteSize } from '../src/utils/text/byteSize';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORY}/hermesc`;

/** Metro generates `__prelude__` and the `require-` modules that start the app. */
const SHIPPED_SOURCE_PATTERN = /^(index\.js$|app\.json$|src\/|node_modules\/|__prelude__$|require-)/;
const TEST_OR_PREVIEW_SOURCE_PATTERN = /\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

function buildBundle(platform: string, bundlePath: string): void {
  const options = [
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options], {
    encoding: 'utf8',
  });
}

function readSourcePaths(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
}

function assertOnlyShippedSources(sourcePaths: string[]): void {
  const unexpectedPaths = sourcePaths.filter(
    (sourcePath) =>
      !SHIPPED_SOURCE_PATTERN.test(sourcePath) || TEST_OR_PREVIEW_SOURCE_PATTERN.test(sourcePath),
  );
  if (unexpectedPaths.length > 0)
    throw new Error(`The release bundle contains ${unexpectedPaths.join(', ')}`);
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(`${bundlePath}.hbc`).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  buildBundle(platform, bundlePath);

  const sourcePaths = readSourcePaths(bundlePath);
  assertOnlyShippedSources(sourcePaths);
  console.log(`${platform}: ${sourcePaths.length} modules, none from the tests or the preview`);

  if (process.argv.includes('--no-bytecode')) continue;
  console.log(`${platform}: ${formatByteSize(compileBytecode(bundlePath))} of Hermes bytecode`);
}
