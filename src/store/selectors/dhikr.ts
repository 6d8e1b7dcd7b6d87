import {filingDate} from '../../model/dhikr';
import type {DhikrSession} from '../../model/records';
import type {RecordKey} from '../persistence/keys';
import type {RootState} from '../types';

/** What must be readable for the running session to be counted and then kept. */
export const selectDhikrKeys = ({dhikr, clock}: RootState): RecordKey[] => [
  'dhikr',
  `sessions/${filingDate(dhikr, clock.today)}`,
];

export const selectCompletions = ({
  dhikr,
  sessions,
  clock: {today},
}: RootState): DhikrSession[] =>
  [...(sessions[today] ?? []), dhikr].filter(
    ({completedOn}) => completedOn === today,
  );

/** Today's sessions that gave way to another before their target. */
export const selectUnfinished = ({
  sessions,
  clock,
}: RootState): DhikrSession[] =>
  (sessions[clock.today] ?? []).filter(({completedAt}) => completedAt === null);
