import {isAfterPrayer} from './afterPrayer';
import {MINUTE, toIso, type Moment} from './dates';
import type {DhikrSession} from './records';

export const TARGET_PRESETS = [33, 99, 100] as const;

const REST_BETWEEN_PRAYERS = 10 * MINUTE;
/** Long enough to tell that the counting has stopped. */
const REST_AT_MIDNIGHT = 2 * MINUTE;

export type Phrase = Pick<DhikrSession, 'phrase' | 'phraseId'>;
export type DhikrChoice = Phrase & Pick<DhikrSession, 'target'>;

/** What a phrase is remembered by. The two forms of "After prayer" are one. */
export const phraseKey = ({phrase, phraseId}: Phrase): string =>
  isAfterPrayer(phraseId) ? 'after-prayer' : (phraseId ?? `own:${phrase}`);

const plainly = (text: string): string => text.normalize().toLowerCase();

/** The user's phrase that reads the same, whatever its capitals and however its accents were typed. */
export const findOwnPhrase = (
  own: string[],
  typed: string,
): string | undefined => own.find(each => plainly(each) === plainly(typed));

/** It gets its id and its start from its first tap. */
export const freshSession = ({
  phrase,
  phraseId,
  target,
}: DhikrChoice): DhikrSession => ({
  id: '',
  phrase,
  phraseId,
  target,
  count: 0,
  startedAt: toIso(0),
  tappedAt: toIso(0),
  completedAt: null,
  completedOn: null,
});

export const isUntouched = ({count, completedAt}: DhikrSession): boolean =>
  count === 0 && completedAt === null;

export const isUnfinished = ({count, completedAt}: DhikrSession): boolean =>
  count > 0 && completedAt === null;

export function countTap(
  session: DhikrSession,
  {now, today}: Moment,
  newId: string,
): DhikrSession {
  const count = session.count + 1;
  const tappedAt = toIso(now);
  const completes = count >= session.target && session.completedAt === null;
  return {
    ...session,
    count,
    tappedAt,
    ...(isUntouched(session) && {id: newId, startedAt: tappedAt}),
    ...(completes && {completedAt: tappedAt, completedOn: today}),
  };
}

export const undoTap = (session: DhikrSession): DhikrSession =>
  session.count === 0 ? session : {...session, count: session.count - 1};

/**
 * What takes the counter when another target is chosen. One above the count carries it on, but a
 * round that is done gives way to a count that was paused on its way to that very target.
 */
export function withTarget(
  session: DhikrSession,
  target: number,
  paused: DhikrSession[],
): DhikrSession {
  const waiting = paused.find(
    each => phraseKey(each) === phraseKey(session) && each.target === target,
  );
  const above = session.count > 0 && target > session.count;
  return above && !(waiting && session.completedOn)
    ? {...session, target, completedAt: null, completedOn: null}
    : (waiting ?? freshSession({...session, target}));
}

/** A finished session gives way on another date, and "After prayer" for the next prayer. Neither does under a finger. */
export function isDueForRenewal(
  {phraseId, completedOn, tappedAt}: DhikrSession,
  {now, today}: Moment,
): boolean {
  if (completedOn === null) {
    return false;
  }
  const rest = Math.abs(now - Date.parse(tappedAt));
  return completedOn === today
    ? isAfterPrayer(phraseId) && rest >= REST_BETWEEN_PRAYERS
    : completedOn > today || rest >= REST_AT_MIDNIGHT;
}

/** A date's list with this session. One that was carried on to a higher target is listed once. */
export const withSession = (
  list: DhikrSession[],
  session: DhikrSession,
): DhikrSession[] => [...list.filter(({id}) => id !== session.id), session];
