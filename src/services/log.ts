import type {Log, LogEntry} from './types';

const MOST_KEPT = 100;

const wordOf = (value: unknown): string[] =>
  /^[\w-]{1,40}$/.exec(String(value ?? '')) ?? [];

/** Keeps an error's kind and code. Its message is dropped, since one can quote what the user wrote. */
export function localLog(
  print: (line: string) => void,
): Log & {entries: LogEntry[]} {
  const entries: LogEntry[] = [];
  return {
    entries,
    error(place, error) {
      const {name, code, type} = Object(error);
      const kind = [name, code ?? type].flatMap(wordOf).join(' ');
      entries.push({place, kind});
      entries.splice(0, entries.length - MOST_KEPT);
      print(`${place}: ${kind}`);
    },
  };
}

export const deviceLog = localLog(line => console.warn(line));
