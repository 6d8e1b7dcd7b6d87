// How a copy's records join the phone's. Merging the same copy again changes nothing.
import {daysBetween} from '../../model/dates';
import {isUntouched} from '../../model/dhikr';
import {startsOf} from '../../model/paths';
import {withCity} from '../../model/profile';
import type {Profile, Qada} from '../../model/records';
import {
  splitKey,
  type CurrentKind,
  type KeyedKind,
  type RecordOf,
} from '../persistence/keys';
import {recordIn, type Records} from './file';
import {bothSessions, settleDhikr} from './mergeDhikr';
import {bothLogs, bothTexts} from './mergeNotes';
import {union} from './union';

/** The copy was made from this phone's own records, or from those that it was restored from. */
export const haveSameOrigin = (mine?: Profile, theirs?: Profile): boolean =>
  mine?.seed === theirs?.seed && mine?.onboardedAt === theirs?.onboardedAt;

/** Of two dates or two instants. */
const latest = <T extends string | null>(a: T, b: T): T =>
  (b ?? '') > (a ?? '') ? b : a;

/**
 * Of one history the later counts are right, and the number made up tells which better than a
 * clock. Of two, the higher, so that a stray tap on a new phone loses no years.
 */
function bothQada(mine: Qada, theirs: Qada, sameOrigin: boolean): Qada {
  const later =
    (theirs.changed?.at ?? '') > (mine.changed?.at ?? '') ? theirs : mine;
  const further = theirs.madeUp > mine.madeUp ? theirs : mine;
  if (sameOrigin) {
    return mine.madeUp === theirs.madeUp ? later : further;
  }
  return {
    counts: mine.counts.map((each, i) =>
      each.count < theirs.counts[i].count ? theirs.counts[i] : each,
    ),
    madeUp: further.madeUp,
    changed: later.changed,
  };
}

function bothPaths(
  mine: RecordOf<'paths'>,
  theirs: RecordOf<'paths'>,
  sameOrigin: boolean,
): RecordOf<'paths'> {
  const merged = {...theirs, ...mine};
  for (const id of Object.keys(mine).filter(each => theirs[each])) {
    const [a, b] = [mine[id], theirs[id]];
    const byDate = sameOrigin
      ? daysBetween(a.lastActiveDate, b.lastActiveDate)
      : 0;
    const [kept, lost] =
      (byDate || b.completedDays.length - a.completedDays.length) > 0
        ? [b, a]
        : [a, b];
    const starts = new Set([...kept.earlierStarts, ...startsOf(lost)]);
    merged[id] = {
      ...kept,
      // Or the same copy would win by its date the second time.
      lastActiveDate: latest(kept.lastActiveDate, b.lastActiveDate),
      earlierStarts: [...starts].filter(
        each => each !== kept.startDate || kept.earlierStarts.includes(each),
      ),
    };
  }
  return merged;
}

const movedTo = (
  profile: Profile,
  {cityId, lat, lng, place}: Profile,
): Profile =>
  place && cityId !== null && lat !== null && lng !== null
    ? withCity(profile, {id: cityId, lat, lng, ...place})
    : profile;

/** A new phone takes the copy's settings, but keeps the city and the times chosen on it. */
function onNewPhone(phone: Profile, copy: Profile): Profile {
  const theirs = movedTo(copy, phone);
  const mine = movedTo(phone, theirs);
  return {
    ...theirs,
    methods: {...theirs.methods, ...mine.methods},
    minutes: {...theirs.minutes, ...mine.minutes},
    estimatedIn: [...new Set([...theirs.estimatedIn, ...mine.estimatedIn])],
    asr: mine.asr ?? theirs.asr,
    prayerPause: mine.prayerPause ?? theirs.prayerPause,
    shareUsage: mine.shareUsage && theirs.shareUsage,
  };
}

const bothProfiles = (
  mine: Profile,
  theirs: Profile,
  sameOrigin: boolean,
): Profile => ({
  ...(sameOrigin ? mine : onNewPhone(mine, theirs)),
  activePathId: mine.activePathId ?? theirs.activePathId,
  copySavedAt: latest(mine.copySavedAt, theirs.copySavedAt),
});

const MERGES: {
  [Kind in CurrentKind | KeyedKind]: (
    mine: RecordOf<Kind>,
    theirs: RecordOf<Kind>,
    sameOrigin: boolean,
  ) => RecordOf<Kind>;
} = {
  profile: bothProfiles,
  paths: bothPaths,
  rotation: (mine, theirs, sameOrigin) =>
    sameOrigin ? mine : [...new Set([...theirs, ...mine])],
  kept: (mine, theirs) => union([...mine, ...theirs], ({id}) => id),
  qada: bothQada,
  dhikr: (mine, theirs, sameOrigin) =>
    isUntouched(mine) && !sameOrigin ? theirs : mine,
  paused: bothSessions,
  targets: (mine, theirs) => ({...theirs, ...mine}),
  phrases: (mine, theirs) => [...new Set([...mine, ...theirs])],
  reminders: (mine, theirs, sameOrigin) =>
    mine.map((each, i) => (sameOrigin || each.enabled ? each : theirs[i])),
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

export function mergeRecords(mine: Records, theirs: Records): Records {
  const sameOrigin = haveSameOrigin(
    recordIn(mine, 'profile'),
    recordIn(theirs, 'profile'),
  );
  const all = new Map(mine);
  for (const [key, record] of theirs) {
    const merge = MERGES[splitKey(key)[0]] as (...given: unknown[]) => unknown;
    const held = mine.get(key) ?? record;
    all.set(key, held === record ? record : merge(held, record, sameOrigin));
  }
  settleDhikr(all, recordIn(theirs, 'dhikr'));
  const profile = recordIn(all, 'profile');
  const path = recordIn(all, 'paths')?.[profile?.activePathId ?? ''];
  if (path) {
    all.set('profile', {...profile, pathStartDate: path.startDate});
  }
  return all;
}
