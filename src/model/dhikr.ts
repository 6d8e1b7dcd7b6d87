import {toIso, type DateKey, type Instant} from './dates';
import type {DhikrSession} from './records';

export const TARGET_PRESETS = [33, 99, 100] as const;

export type DhikrChoice = Pick<DhikrSession, 'phrase' | 'phraseId' | 'target'>;

export const beginSession = (
  {phrase, phraseId, target}: DhikrChoice,
  id: string,
  now: Instant,
): DhikrSession => ({
  id,
  phrase,
  phraseId,
  target,
  count: 0,
  startedAt: toIso(now),
  completedAt: null,
  completedOn: null,
});

export const isUntouched = ({count, completedAt}: DhikrSession): boolean =>
  count === 0 && completedAt === null;

export const isMidCount = ({count, target}: DhikrSession): boolean =>
  count > 0 && count < target;

export function countTap(
  session: DhikrSession,
  now: Instant,
  today: DateKey,
): DhikrSession {
  const count = session.count + 1;
  const completes = count >= session.target && session.completedAt === null;
  return {
    ...session,
    count,
    ...(isUntouched(session) && {startedAt: toIso(now)}),
    ...(completes && {completedAt: toIso(now), completedOn: today}),
  };
}

export const undoTap = (session: DhikrSession): DhikrSession =>
  session.count === 0 ? session : {...session, count: session.count - 1};

export const hasHadItsDay = (
  {completedOn}: DhikrSession,
  today: DateKey,
): boolean => completedOn !== null && completedOn < today;

/** The date that a session is kept under once another takes its place. */
export const filingDate = (session: DhikrSession, today: DateKey): DateKey =>
  session.completedOn ?? today;
