import {z} from 'zod';
import {NOWHERE} from '../../model/profile';
import {splitKey, type RecordKey} from './keys';

type Fields = Record<string, unknown>;

const oldTimes = z
  .object({
    cityId: z.string().nullable(),
    place: z.object({country: z.string()}).passthrough().nullable(),
    method: z.enum(['diyanet', 'mwl']),
    methodChosen: z.boolean(),
    europeCalendar: z.boolean(),
    hanafiAsr: z.boolean(),
    adjustments: z.record(z.number()),
  })
  .passthrough();

/** Whoever chose a method or set minutes keeps their times. The rest get their city's timetable, and are told. */
function profile(data: unknown): Fields {
  const {method, methodChosen, europeCalendar, hanafiAsr, adjustments, ...old} =
    oldTimes.parse(data);
  const country = old.place?.country ?? NOWHERE;
  const inEurope = method === 'diyanet' && europeCalendar && country !== 'TR';
  const adjusted = Object.values(adjustments).some(Boolean);
  const keeps = methodChosen || (adjusted && old.place !== null);
  return {
    ...old,
    methods: keeps ? {[country]: inEurope ? 'diyanetEurope' : method} : {},
    minutes: adjusted ? {[old.cityId ?? NOWHERE]: adjustments} : {},
    estimatedIn: [],
    asr: hanafiAsr ? 'hanafi' : null,
    formerMethod: old.place && !keeps ? method : null,
    prayerPause: null,
    afterPrayer: 'after-prayer-closing',
    copySavedAt: null,
  };
}

const progress = (old: Fields): Fields => ({
  ...old,
  openDays: Math.max(1, ...(old.completedDays as number[])),
  earlierStarts: [],
  futureStart: null,
});

const session = (old: Fields): Fields => ({
  ...old,
  // Format 1 could give this id to several.
  id: old.id === 'first' ? `first-${old.startedAt}` : old.id,
  tappedAt: old.completedAt ?? old.startedAt,
});

/** A record of the wrong shape throws here or fails its schema, and so counts as damaged. */
export function toFormat2(key: RecordKey, data: unknown): unknown {
  switch (splitKey(key)[0]) {
    case 'profile':
      return profile(data);
    case 'paths':
      return z.record(z.record(z.unknown()).transform(progress)).parse(data);
    case 'qada':
      return {counts: data, madeUp: 0, changed: null};
    case 'dhikr':
      return session(data as Fields);
    case 'sessions':
      return (data as Fields[]).map(session);
    case 'logs':
      return {...(data as Fields), openedEarly: false};
    default:
      return data;
  }
}
