import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM, or one on the PATH. Without either, Playwright uses its own. */
export const systemChromium = (): string | undefined =>
  process.env.CHROMIUM ??
  NAMES.flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)),
  ).find(existsSync);
