import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PACKAGE_LIST, listedPackages, nameOf} from '../licences';
import {GENERATED} from '../root';
import {packageOf} from './paths';

export const packagesIn = (paths: string[]): string[] =>
  [...new Set(paths.flatMap(path => packageOf(path) ?? []))].sort();

export const listPackages = (bundled: string[]): void =>
  writeFileSync(PACKAGE_LIST, `${JSON.stringify(bundled, null, 2)}\n`);

/** Holds the notices that the app shows to the packages that it ships. */
export function noticeFaults(bundled: string[]): string[] {
  const shown: {name: string}[] = JSON.parse(
    readFileSync(join(GENERATED, 'licences.json'), 'utf8'),
  );
  const faults = [
    ...bundled
      .filter(folder => !shown.some(({name}) => name === nameOf(folder)))
      .map(folder => `${folder} has no notice`),
    ...listedPackages()
      .filter(folder => !bundled.includes(folder))
      .map(folder => `${folder} is listed, but in no bundle`),
  ];
  return faults.length > 0
    ? [...faults, 'To mend the list: npm run test:bundles -- --update']
    : [];
}
