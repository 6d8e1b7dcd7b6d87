import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from '@playwright/test';
import {ROOT} from '../scripts/root';

const ASSETS = join(ROOT, 'dist/web/assets');

const chunk = name =>
  readFileSync(
    join(
      ASSETS,
      readdirSync(ASSETS).find(file => file.startsWith(`${name}-`)),
    ),
    'utf8',
  );

test('the file with the Quran’s text carries Tanzil’s notice', () => {
  const notice = readFileSync(join(ROOT, 'licences/tanzil.txt'), 'utf8');
  const unspaced = text => text.replace(/\s/g, '');
  expect(unspaced(chunk('content')).includes(unspaced(notice))).toBe(true);
});

test('the hint to compile at once stands first in each file of code, where alone it works', () => {
  for (const name of ['app', 'libraries']) {
    expect(chunk(name).slice(0, 29)).toBe('//# allFunctionsCalledOnLoad\n');
  }
});
