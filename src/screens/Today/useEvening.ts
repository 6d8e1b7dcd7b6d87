import {useState} from 'react';
import {useAppSelector, useAppStore} from '../../hooks/store';
import type {DateKey} from '../../model/dates';
import {eveningDate, type Writing} from '../../model/dayParts';

export interface EveningState {
  /** Null by day. */
  date: DateKey | null;
  /** The card stands first on the page. */
  leads: boolean;
  onWrite(): void;
}

export function useEvening(): EveningState {
  const store = useAppStore();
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
