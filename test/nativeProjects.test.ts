import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const FONT_FILE_NAMES = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts')).filter((name) =>
  name.endsWith('.ttf'),
);

/** Returns the first capture group of each match in the file. */
function findMatches(filePath, pattern) {
  const text = readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

test('the theme uses exactly the bundled fonts', () => {
  const fontFamilies = findMatches('src/component/theme/typography.ts', /'((?:Inter|JetBrainsMono)-\w+)'/g);

  expect(fontFamilies.map((fontFamily) => `${fontFamily}.ttf`).sort()).toEqual(FONT_FILE_NAMES);
});

test('Info.plist registers every bundled font and the icon font', () => {
  expect(findMatches('ios/Maskwork/Info.plist', /<string>(.+\.ttf)</g)).toEqual([
    ...FONT_FILE_NAMES,
    'MaterialDesignIcons.ttf',
  ]);
});

test('the Xcode project copies every bundled font', () => {
  const resourceNames = findMatches(
    'ios/Maskwork.xcodeproj/project.pbxproj',
    /(\S+\.ttf) in Resources \*\/,/g,
  );

  expect(resourceNames.sort()).toEqual(FONT_FILE_NAMES);
});

test('the Android release manifest removes every permission that the app or a library declares', () => {
  const manifestPaths = [
    'android/app/src/main/AndroidManifest.xml',
    ...Object.keys(dependencies).map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
  ].filter((manifestPath) => existsSync(path.join(PROJECT_DIRECTORY, manifestPath)));
  const declaredPermissions = manifestPaths.flatMap((manifestPath) =>
    findMatches(manifestPath, /<uses-permission[^>]+android:name="([^"]+)"/g),
  );

  expect(
    findMatches('android/app/src/release/AndroidManifest.xml', /"([^"]+)" tools:node="remove"/g),
  ).toEqual(expect.arrayContaining(declaredPermissions));
});
