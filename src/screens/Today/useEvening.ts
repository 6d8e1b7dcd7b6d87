import {useState} from 'react';
import {useStore} from 'react-redux';
import {useAppSelector} from '../../hooks/store';
import type {DateKey} from '../../model/dates';
import {eveningDate, type Writing} from '../../model/dayParts';
import type {RootState} from '../../store/types';

export interface EveningState {
  /** Null by day. */
  date: DateKey | null;
  /** The card stands first on the page. */
  leads: boolean;
  onWrite(): void;
}

export function useEvening(): EveningState {
  const store = useStore<RootState>();
  const [writing, setWriting] = useState<Writing | null>(null);
  const date = useAppSelector(state => eveningDate(state.clock, writing));
  const leads = useAppSelector(
    ({profile, logs}) =>
      date !== null &&
      (profile.preferredTime === 'evening' || !!logs[date]?.openedEarly),
  );

  function onWrite(): void {
    const at = store.getState().clock.now;
    if (date && at !== writing?.at) {
      setWriting({date, at});
    }
  }

  return {date, leads, onWrite};
}
