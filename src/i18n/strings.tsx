import type {TFunction} from 'i18next';
import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {t as translate} from '.';

/** Looks a string with no values up only once. */
function remembering(t: TFunction): TFunction {
  const known = new Map<string, string>();
  const lookUp = t as (key: string, values?: object) => string;
  return ((key: string, values?: object) =>
    values
      ? lookUp(key, values)
      : (known.get(key) ?? known.set(key, lookUp(key)).get(key))) as TFunction;
}

const Strings = createContext<TFunction>(translate);

/** `useTranslation` is slow to mount, so it is called once, here, for every component. */
export function StringsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Strings value={useMemo(() => remembering(t), [t])}>{children}</Strings>
  );
}

export const useStrings = (): TFunction => useContext(Strings);
