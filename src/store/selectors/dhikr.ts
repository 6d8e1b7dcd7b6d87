import type {DateKey} from '../../model/dates';
import {withSession} from '../../model/dhikr';
import type {DhikrSession} from '../../model/records';
import type {RecordKey} from '../persistence/keys';
import type {RootState} from '../types';

/** What must be readable for the running session to be counted and then kept. */
export const selectDhikrKeys = ({dhikr, clock}: RootState): RecordKey[] => [
  'dhikr',
  'paused',
  `sessions/${dhikr.completedOn ?? clock.today}`,
];

/** The sessions kept under a date, and the running one if it was finished then. */
export const selectSessionsOn = (
  {dhikr, sessions}: RootState,
  date: DateKey,
): DhikrSession[] =>
  dhikr.completedOn === date
    ? withSession(sessions[date] ?? [], dhikr)
    : (sessions[date] ?? []);

export const selectCompletions = (state: RootState): DhikrSession[] =>
  selectSessionsOn(state, state.clock.today).filter(
    ({completedOn}) => completedOn,
  );
