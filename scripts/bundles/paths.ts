import {relative, resolve, sep} from 'node:path';
import {ROOT} from '../root';

export const fromRoot = (path: string): string =>
  relative(ROOT, resolve(ROOT, path)).split(sep).join('/');

/** The innermost package that holds a file, as its folder within node_modules. */
export const packageOf = (path: string): string | undefined =>
  path.match(/node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/)?.[1];
