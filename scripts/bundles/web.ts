import {join} from 'node:path';
import {ROOT} from '../root';
import {fromRoot} from './paths';

/** The files that leave code in the web build. Nothing is written. */
export async function webModules(): Promise<string[]> {
  const {build} = await import('vite');
  const built = await build({
    configFile: join(ROOT, 'web/vite.config.mjs'),
    build: {write: false},
  });
  return [built]
    .flat()
    .flatMap(result => ('output' in result ? result.output : []))
    .flatMap(file => ('modules' in file ? Object.entries(file.modules) : []))
    .filter(([, {renderedLength}]) => renderedLength > 0)
    .map(([id]) => fromRoot(id));
}
