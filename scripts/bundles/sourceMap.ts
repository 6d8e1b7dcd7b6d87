import {readFileSync} from 'node:fs';

/** Metro's source map has one section a module, each starting on a new line. */
export interface Section {
  offset: {line: number};
  map: {sources: string[]; sourcesContent?: string[]};
}

export const sectionsOf = (bundle: string): Section[] =>
  JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sections;
