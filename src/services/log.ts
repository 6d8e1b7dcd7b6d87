import type {Log} from './types';

const wordOf = (value: unknown): string[] =>
  /^[\w-]{1,40}$/.exec(String(value ?? '')) ?? [];

/** Prints an error's kind and code. Its message is dropped, since one can quote what the user wrote. */
export const localLog = (print: (line: string) => void): Log => ({
  error(place, error) {
    const {name, code, type} = Object(error);
    print(`${place}: ${[name, code ?? type].flatMap(wordOf).join(' ')}`);
  },
});

export const deviceLog = localLog(line => console.warn(line));
