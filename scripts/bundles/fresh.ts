import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {isAbsolute, join} from 'node:path';
import {sectionsOf} from './sourceMap';

const SETTINGS = ['babel.config.js', 'metro.config.js', 'package-lock.json'];
const METRO_OPTIONS = join(__dirname, 'metro.ts');

const textOf = (file: string): string | null =>
  existsSync(file) ? readFileSync(file, 'utf8') : null;

export const digest = (parts: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 16);

/** A digest of what decides how a file is compiled. */
export const settingsOf = (checkout: string): string =>
  digest(SETTINGS.map(name => textOf(join(checkout, name))));

// The names count since a new file, such as an `.android` twin, can take another's place.
const stampOf = (checkout: string): string =>
  digest([
    checkout,
    settingsOf(checkout),
    textOf(METRO_OPTIONS),
    readdirSync(join(checkout, 'src'), {recursive: true}).sort(),
  ]);

/** The map holds each file as Metro read it, bar images and Metro's own prelude. */
const sourcesUnchanged = (bundle: string): boolean =>
  sectionsOf(bundle).every(({map}) => {
    const [path, text] = [map.sources[0], map.sourcesContent?.[0]];
    return !isAbsolute(path) || path.endsWith('.png') || text === textOf(path);
  });

/** Calls `make`, unless the bundle was made from exactly what the checkout holds now. */
export async function unlessFresh(
  bundle: string,
  checkout: string,
  make: () => Promise<void>,
): Promise<void> {
  const [stampFile, stamp] = [`${bundle}.stamp`, stampOf(checkout)];
  const fresh =
    [bundle, `${bundle}.map`].every(existsSync) &&
    textOf(stampFile) === stamp &&
    sourcesUnchanged(bundle);
  if (!fresh) {
    rmSync(stampFile, {force: true});
    await make();
    writeFileSync(stampFile, stamp);
  }
}
