import type {DateKey} from '../../model/dates';
import {withSession} from '../../model/dhikr';
import type {DhikrSession} from '../../model/records';
import type {RecordKey} from '../persistence/keys';
import type {RootState} from '../types';
import {selectUnreadable} from './records';

/** What must be readable for the running session to be counted and then kept. */
export const selectDhikrKeys = ({dhikr, clock}: RootState): RecordKey[] => [
  'dhikr',
  'paused',
  `sessions/${dhikr.completedOn ?? clock.today}`,
];

/** Not one that is still to be read: a round that ends in a date's first second must not hide the counter. */
export const selectUnreadableDhikr = (state: RootState): RecordKey[] =>
  selectUnreadable(state, selectDhikrKeys(state));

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

/** What Reset would leave of the running session: all of it, or the round that it was carried on from. */
export const selectRoundKept = (state: RootState): DhikrSession | undefined =>
  state.dhikr.completedOn
    ? state.dhikr
    : selectCompletions(state).find(({id}) => id === state.dhikr.id);
