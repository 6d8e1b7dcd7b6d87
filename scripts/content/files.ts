import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join, sep} from 'node:path';
import {parse} from 'yaml';
import type {z} from 'zod';

/** Reads folders of YAML lists, and gathers every fault with its file, entry and field. */
export class ContentFiles {
  readonly faults: string[] = [];

  constructor(private readonly root: string) {}

  /** `build` is also given the entry's theme (its folder, or else its file's name) and its place. */
  read<Entry, Result>(
    folder: string,
    schema: z.ZodType<Entry, z.ZodTypeDef, unknown>,
    build: (entry: Entry, theme: string, place: string) => Result,
  ): Result[] {
    const results: Result[] = [];
    for (const name of this.list(folder)) {
      const file = join(folder, name);
      const theme = name.split(sep)[0].replace('.yaml', '');
      this.attempt(file, () => {
        const entries = [
          parse(readFileSync(join(this.root, file), 'utf8')),
        ].flat();
        entries.forEach((entry, i) => {
          const place = `${file}, ${entry?.id ?? entry?.quran ?? `entry ${i + 1}`}`;
          const {data, error} = schema.safeParse(entry);
          for (const {path, message} of error?.issues ?? []) {
            const field = path.map(step =>
              typeof step === 'number' ? step + 1 : step,
            );
            this.faults.push(`${place}: ${[...field, message].join(' ')}`);
          }
          if (data) {
            this.attempt(place, () => results.push(build(data, theme, place)));
          }
        });
      });
    }
    return results;
  }

  private list(folder: string): string[] {
    const path = join(this.root, folder);
    return existsSync(path)
      ? readdirSync(path, {recursive: true, encoding: 'utf8'})
          .filter(name => name.endsWith('.yaml'))
          .sort()
      : [];
  }

  private attempt(place: string, work: () => void): void {
    try {
      work();
    } catch (error) {
      this.faults.push(`${place}: ${(error as Error).message}`);
    }
  }
}
