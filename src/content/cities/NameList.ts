import {NAME_BREAK} from './format';

/** What a name must have in common with the key. */
export type Match =
  'whole' | 'start' | 'firstWords' | 'lastWords' | 'laterWord';

const AROUND: Record<Match, [string, string]> = {
  whole: [NAME_BREAK, NAME_BREAK],
  start: [NAME_BREAK, ''],
  firstWords: [NAME_BREAK, ' '],
  lastWords: [' ', NAME_BREAK],
  laterWord: [' ', ''],
};

/**
 * Lines of names, searched as one string: the engine's own `indexOf` is many times faster than
 * a loop in an interpreter, and needs no index built first.
 */
export class NameList {
  readonly lines: string[];
  private readonly text: string;
  /** Where each line's leading break stands in `text`. */
  private readonly starts: Int32Array;

  constructor(packed: string) {
    const lines = packed.split('\n');
    const starts = new Int32Array(lines.length + 1);
    for (let i = 0; i < lines.length; i++) {
      starts[i + 1] = starts[i] + lines[i].length + 1;
    }
    this.lines = lines;
    this.starts = starts;
    this.text = NAME_BREAK + lines.join(NAME_BREAK) + NAME_BREAK;
  }

  /** The numbers of the first lines with a name that matches, in order. */
  find(key: string, match: Match, limit: number = Infinity): number[] {
    const pattern = AROUND[match].join(key);
    const found: number[] = [];
    let from = 0;
    while (found.length < limit) {
      const position = this.text.indexOf(pattern, from);
      if (position < 0) {
        break;
      }
      const line = this.lineAt(position);
      found.push(line);
      from = this.starts[line + 1];
    }
    return found;
  }

  private lineAt(position: number): number {
    let low = 0;
    let high = this.lines.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.starts[middle] <= position) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }
}
