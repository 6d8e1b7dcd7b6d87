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
import {remembering} from './remembering';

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
