import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {GENERATED, ROOT} from './root';

/** Folders within node_modules. `npm run test:bundles` holds the list to the bundles. */
export const PACKAGE_LIST = join(ROOT, 'licences/bundled-packages.json');

export const listedPackages = (): string[] =>
  JSON.parse(readFileSync(PACKAGE_LIST, 'utf8'));

export const nameOf = (folder: string): string =>
  folder.replace(/.*node_modules\//, '');

const read = (...path: string[]): string =>
  readFileSync(join(ROOT, ...path), 'utf8');

// Packages that are published without their project's licence file.
const KEPT_ELSEWHERE: [RegExp, string][] = [
  [/^(@react-native\/|metro-)/, 'node_modules/react-native/LICENSE'],
  [/^@react-native-async-storage\//, 'licences/async-storage.txt'],
];

function licenceOf(folder: string): string {
  const home = join('node_modules', folder);
  const own = readdirSync(join(ROOT, home)).find(each =>
    /^licen[cs]e/i.test(each),
  );
  const file = own
    ? join(home, own)
    : KEPT_ELSEWHERE.find(([names]) => names.test(nameOf(folder)))?.[1];
  if (!file) {
    throw new Error(`${folder} has no licence file. Add it to KEPT_ELSEWHERE.`);
  }
  return read(file);
}

/** Plain paragraphs in ASCII, which Hermes stores at half the size. */
const paragraphsOf = (text: string): string[] =>
  text
    .replace(/©/g, '(c)')
    .replace(/[“”]/g, '"')
    .split(/\r?\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/\s+/g, ' ')
        .replace(/[-=]{4,}/g, '')
        .trim(),
    )
    .filter(Boolean);

/** The notices that the app shows. Paragraphs that licences share are stored once by the bundler's string table. */
export function buildLicences(): void {
  const notices = [
    ['Tanzil Quran text', read('licences/tanzil.txt')],
    ['Sora', read('node_modules/@expo-google-fonts/sora/LICENSE_FONT')],
    [
      'Amiri Quran',
      read('node_modules/@expo-google-fonts/amiri-quran/LICENSE_FONT'),
    ],
    ...listedPackages().map(folder => [nameOf(folder), licenceOf(folder)]),
    ['Native libraries', read('licences/native.txt')],
    // Packages under it carry only its short notice, and it asks for a whole copy.
    ['Apache License 2.0', read('licences/apache-2.0.txt')],
  ].map(([name, text]) => ({name, paragraphs: paragraphsOf(text)}));
  writeFileSync(join(GENERATED, 'licences.json'), JSON.stringify(notices));
}
