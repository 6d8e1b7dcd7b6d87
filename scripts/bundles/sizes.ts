import {writeFileSync} from 'node:fs';
import {compile} from './hermes';
import type {Bundle} from './metro';

export interface Size {
  name: string;
  bytes: number;
  limit: number;
}

// All else counts as code, the translations and the licences too.
const DATA = [
  'src/content/generated/items.ts',
  'src/content/generated/cities.json',
];

function compileWithoutData({file, modules}: Bundle): Promise<number> {
  const codeOnly = file.replace(/\.js$/, '-code.js');
  writeFileSync(
    codeOnly,
    modules
      .filter(({path}) => !DATA.includes(path))
      .map(({code}) => code)
      .join('\n'),
  );
  return compile(codeOnly);
}

export async function bytecodeSizes(android: Bundle): Promise<Size[]> {
  const [code, whole] = await Promise.all([
    compileWithoutData(android),
    compile(android.file),
  ]);
  return [
    {name: 'without content and cities', bytes: code, limit: 3_000_000},
    {name: 'with content and cities', bytes: whole, limit: 6_000_000},
  ];
}
