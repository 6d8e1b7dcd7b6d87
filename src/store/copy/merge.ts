// How a copy's records join the phone's. Merging the same copy again changes nothing.
import {daysBetween} from '../../model/dates';
import {isUnfinished} from '../../model/dhikr';
import {startsOf} from '../../model/paths';
import type {DailyLog, DhikrSession, Profile, Qada} from '../../model/records';
import {hasWords} from '../../model/text';
import {
  splitKey,
  type CurrentKind,
  type KeyedKind,
  type RecordKey,
  type RecordOf,
} from '../persistence/keys';
import {recordIn, type Records} from './file';

function bothTexts(
  mine: string | null,
  theirs: string | null,
  heading: string = '',
): string | null {
  if (!hasWords(theirs) || mine?.includes(theirs)) {
    return mine;
  }
  return !hasWords(mine) || (!heading && theirs.includes(mine))
    ? theirs
    : `${mine}\n\n${heading}${theirs}`;
}

/** Each item once, in the order met. Of two with one key, the first stays unless the second is `better`. */
function union<T>(
  all: T[],
  keyOf: (item: T) => string,
  better: (a: T, b: T) => boolean = () => false,
): T[] {
  const found = new Map<string, T>();
  for (const item of all) {
    const held = found.get(keyOf(item));
    if (held === undefined || better(item, held)) {
      found.set(keyOf(item), item);
    }
  }
  return [...found.values()];
}

const bothSessions = (
  mine: DhikrSession[],
  theirs: DhikrSession[],
): DhikrSession[] =>
  union(
    [...mine, ...theirs],
    ({id}) => id,
    (a, b) => a.count > b.count,
  );

function bothLogs(mine: DailyLog, theirs: DailyLog): DailyLog {
  const asked =
    hasWords(theirs.eveningAnswer) && !hasWords(mine.eveningAnswer)
      ? theirs
      : mine;
  const other =
    theirs.eveningQuestion !== asked.eveningQuestion && theirs.eveningQuestion;
  return {
    ...mine,
    pathTaskDone: mine.pathTaskDone || theirs.pathTaskDone,
    dhikrDone: mine.dhikrDone || theirs.dhikrDone,
    eveningQuestion: asked.eveningQuestion,
    eveningAnswer: bothTexts(
      mine.eveningAnswer,
      theirs.eveningAnswer,
      other ? `${other}\n` : '',
    ),
    gratitude: bothTexts(mine.gratitude, theirs.gratitude),
  };
}

/** Of one history the later counts are right. Of two, the higher, so that a stray tap on a new phone loses no years. */
function bothQada(mine: Qada, theirs: Qada, oneHistory: boolean): Qada {
  const later =
    (theirs.changed?.at ?? '') > (mine.changed?.at ?? '') ? theirs : mine;
  return oneHistory
    ? later
    : {
        counts: mine.counts.map((each, i) =>
          each.count < theirs.counts[i].count ? theirs.counts[i] : each,
        ),
        madeUp: mine.madeUp + theirs.madeUp,
        changed: later.changed,
      };
}

function bothPaths(
  mine: RecordOf<'paths'>,
  theirs: RecordOf<'paths'>,
  oneHistory: boolean,
): RecordOf<'paths'> {
  const merged = {...theirs, ...mine};
  for (const id of Object.keys(mine).filter(each => theirs[each])) {
    const [a, b] = [mine[id], theirs[id]];
    const byDate = oneHistory
      ? daysBetween(a.lastActiveDate, b.lastActiveDate)
      : 0;
    const [kept, lost] =
      (byDate || b.completedDays.length - a.completedDays.length) > 0
        ? [b, a]
        : [a, b];
    const starts = new Set([...kept.earlierStarts, ...startsOf(lost)]);
    merged[id] = {
      ...kept,
      earlierStarts: [...starts].filter(
        each => each !== kept.startDate || kept.earlierStarts.includes(each),
      ),
    };
  }
  return merged;
}

/** A new phone takes the copy's settings, but keeps the city and path chosen on it. */
function bothProfiles(
  mine: Profile,
  theirs: Profile,
  oneHistory: boolean,
): Profile {
  const {cityId, lat, lng, place} = mine.place ? mine : theirs;
  const {activePathId, pathStartDate} = mine.activePathId ? mine : theirs;
  return oneHistory
    ? mine
    : {
        ...theirs,
        cityId,
        lat,
        lng,
        place,
        activePathId,
        pathStartDate,
        methods: {...theirs.methods, ...mine.methods},
        minutes: {...theirs.minutes, ...mine.minutes},
        shareUsage: mine.shareUsage && theirs.shareUsage,
      };
}

const MERGES: {
  [Kind in CurrentKind | KeyedKind]: (
    mine: RecordOf<Kind>,
    theirs: RecordOf<Kind>,
    oneHistory: boolean,
  ) => RecordOf<Kind>;
} = {
  profile: bothProfiles,
  paths: bothPaths,
  rotation: (mine, theirs, oneHistory) =>
    oneHistory ? mine : [...new Set([...theirs, ...mine])],
  kept: (mine, theirs) => union([...mine, ...theirs], ({id}) => id),
  qada: bothQada,
  dhikr: mine => mine,
  paused: bothSessions,
  targets: (mine, theirs) => ({...theirs, ...mine}),
  phrases: (mine, theirs) => [...new Set([...mine, ...theirs])],
  reminders: (mine, theirs, oneHistory) =>
    mine.map((each, i) => (oneHistory || each.enabled ? each : theirs[i])),
  entitlement: mine => mine,
  logs: bothLogs,
  marks: (mine, theirs) =>
    union(
      [...mine, ...theirs],
      ({prayer}) => prayer,
      (a, b) => a.markedAt > b.markedAt,
    ),
  sessions: bothSessions,
  words: (mine, theirs) =>
    mine.map((text, i) => bothTexts(text, theirs[i]) ?? ''),
};

/** The copy's running session is filed or paused, and no count is paused that the phone has gone on with. */
function settleDhikr(all: Records, theirs: DhikrSession | undefined): void {
  const running = recordIn(all, 'dhikr');
  const finished = new Map<string, number>();
  if (theirs?.completedOn && theirs.id !== running?.id) {
    const key: RecordKey = `sessions/${theirs.completedOn}`;
    all.set(
      key,
      bothSessions((all.get(key) ?? []) as DhikrSession[], [theirs]),
    );
  }
  for (const [key, record] of all) {
    if (splitKey(key)[0] === 'sessions') {
      (record as DhikrSession[]).forEach(({id, target}) =>
        finished.set(id, Math.max(target, finished.get(id) ?? 0)),
      );
    }
  }
  const waiting = bothSessions(
    recordIn(all, 'paused') ?? [],
    theirs && isUnfinished(theirs) ? [theirs] : [],
  );
  all.set(
    'paused',
    waiting.filter(
      ({id, target}) => id !== running?.id && target > (finished.get(id) ?? 0),
    ),
  );
}

export function mergeRecords(mine: Records, theirs: Records): Records {
  const [a, b] = [recordIn(mine, 'profile'), recordIn(theirs, 'profile')];
  // The copy was made from this phone's own records, or from those that it was restored from.
  const oneHistory = a?.seed === b?.seed && a?.onboardedAt === b?.onboardedAt;
  const all = new Map(mine);
  for (const [key, record] of theirs) {
    const merge = MERGES[splitKey(key)[0]] as (...given: unknown[]) => unknown;
    all.set(
      key,
      mine.has(key) ? merge(mine.get(key), record, oneHistory) : record,
    );
  }
  if (mine.has('dhikr')) {
    settleDhikr(all, recordIn(theirs, 'dhikr'));
  }
  return all;
}
