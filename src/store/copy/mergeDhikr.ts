import {isUnfinished} from '../../model/dhikr';
import type {DhikrSession} from '../../model/records';
import type {RecordKey} from '../persistence/keys';
import {recordIn, type Records} from './file';
import {union} from './union';

/** Of two states of one session. A higher count with an earlier tap has since been undone. */
const isAhead = (a: DhikrSession, b: DhikrSession): boolean =>
  a.id === b.id && a.count > b.count && a.tappedAt >= b.tappedAt;

export const bothSessions = (
  mine: DhikrSession[],
  theirs: DhikrSession[],
): DhikrSession[] => union([...mine, ...theirs], ({id}) => id, isAhead);

/**
 * One session can be running on one side, and paused or finished on the other. This leaves it
 * in one place, at its furthest. `theirs` is the copy's running session.
 */
export function settleDhikr(all: Records, theirs?: DhikrSession): void {
  const running = recordIn(all, 'dhikr');
  if (!running) {
    return;
  }
  if (
    theirs?.completedOn &&
    !(running.completedOn && running.id === theirs.id)
  ) {
    const key: RecordKey = `sessions/${theirs.completedOn}`;
    all.set(
      key,
      bothSessions((all.get(key) ?? []) as DhikrSession[], [theirs]),
    );
  }
  const paused = bothSessions(
    recordIn(all, 'paused') ?? [],
    theirs && isUnfinished(theirs) ? [theirs] : [],
  );
  const ongoing = new Set([running, ...paused].map(({id}) => id));
  const isOngoing = ({id}: DhikrSession): boolean => ongoing.has(id);
  const finished: DhikrSession[] = [];
  for (const [key, record] of all) {
    const filed = key.startsWith('sessions/') ? (record as DhikrSession[]) : [];
    if (filed.some(isOngoing)) {
      // Format 1 filed unfinished ones too, and they would be paused a second time.
      const kept = filed.filter(each => each.completedAt || !isOngoing(each));
      all.set(key, kept);
      finished.push(...kept.filter(isOngoing));
    }
  }
  all.set(
    'dhikr',
    bothSessions([running], [theirs ?? running, ...paused, ...finished])[0],
  );
  all.set(
    'paused',
    paused.filter(
      each =>
        each.id !== running.id && !finished.some(done => isAhead(done, each)),
    ),
  );
}
