import type {TFunction} from 'i18next';

type Values = Record<string, string | number | undefined>;

/** Asks i18next for each string only once, since a look-up costs more than drawing the text does. */
export function remembering(t: TFunction): TFunction {
  const lookUp = t as (key: string) => string;
  const known: Record<string, string> = {};
  return ((key: string, values?: Values): string => {
    const text = (known[key] ??= lookUp(key));
    return values
      ? text.replace(/{{(\w+)}}/g, (_, name) => String(values[name] ?? ''))
      : text;
  }) as TFunction;
}
