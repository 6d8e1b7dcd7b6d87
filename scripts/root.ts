import {join} from 'node:path';

export const ROOT = join(__dirname, '..');
export const GENERATED = join(ROOT, 'src/content/generated');
