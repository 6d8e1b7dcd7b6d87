import type {ReactElement} from 'react';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import type {DateKey} from '../../model/dates';
import ScriptureCard from './ScriptureCard';

interface Props {
  date: DateKey;
  slot: 'verseId' | 'duaId';
  label: string;
  testID: string;
}

/** A date's verse or supplication. It follows only its id, so writing a note leaves it alone. */
export default function DailyCard({
  date,
  slot,
  ...rest
}: Props): ReactElement | null {
  const item = findItem(
    useAppSelector(state => state.logs[date]?.[slot] ?? ''),
  );
  return item ? <ScriptureCard daily item={item} {...rest} /> : null;
}
