import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {GENERATED, ROOT} from './root';

// Packages that reach the app's bundles without being its direct dependencies.
const INDIRECT: string[] = JSON.parse(
  readFileSync(join(ROOT, 'licences/bundled-packages.json'), 'utf8'),
);

const read = (...path: string[]): string =>
  readFileSync(join(ROOT, ...path), 'utf8');

export const licensedPackages = (): string[] =>
  [
    ...new Set([
      ...Object.keys(JSON.parse(read('package.json')).dependencies),
      ...INDIRECT,
    ]),
  ].sort();

function licenceOf(name: string): string {
  const folder = join('node_modules', name);
  const file =
    existsSync(join(ROOT, folder)) &&
    readdirSync(join(ROOT, folder)).find(each => /^licen[cs]e/i.test(each));
  return file
    ? read(folder, file)
    : `${JSON.parse(read(folder, 'package.json')).license} licence`;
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
    ...licensedPackages().map(name => [name, licenceOf(name)]),
  ].map(([name, text]) => ({name, paragraphs: paragraphsOf(text)}));
  writeFileSync(join(GENERATED, 'licences.json'), JSON.stringify(notices));
}
