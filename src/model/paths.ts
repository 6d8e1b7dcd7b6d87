import {PATH_LENGTH, type Intention, type Path} from './content';
import {ZONE_SPREAD, addDays, daysBetween, type DateKey} from './dates';
import type {PathProgress} from './records';

const DAYS = Array.from({length: PATH_LENGTH}, (_, i) => i + 1);
const MOST_EARLIER_STARTS = 20;

/** Every start from which one of the path's questions may have been asked, oldest first. */
export const startsOf = ({earlierStarts, startDate}: PathProgress): DateKey[] =>
  [...new Set([...earlierStarts, startDate])].slice(-MOST_EARLIER_STARTS);

export const beginPath = (
  pathId: string,
  today: DateKey,
  before?: PathProgress,
): PathProgress => ({
  pathId,
  startDate: today,
  completedDays: [],
  lastActiveDate: today,
  openDays: 1,
  earlierStarts: before ? startsOf(before) : [],
  futureStart: null,
});

export const firstUndoneDay = ({
  completedDays,
}: PathProgress): number | undefined =>
  DAYS.find(day => !completedDays.includes(day));

/** Moves the start, so that this day is today's. */
const movedTo = (
  progress: PathProgress,
  day: number,
  today: DateKey,
): PathProgress => ({
  ...progress,
  startDate: addDays(today, 1 - day),
  earlierStarts: startsOf(progress),
  futureStart: null,
});

export const pickUp = (
  progress: PathProgress,
  today: DateKey,
): PathProgress => ({
  ...movedTo(progress, firstUndoneDay(progress) ?? PATH_LENGTH, today),
  lastActiveDate: today,
  openDays: Math.max(firstUndoneDay(progress) ?? 1, ...progress.completedDays),
});

/**
 * A start that lies in the future means that the clock was wrong then, or is now. The path goes
 * on from today, and takes that start back if the date leaps to it again.
 */
function withSoundStart(progress: PathProgress, today: DateKey): PathProgress {
  const {startDate, futureStart, openDays} = progress;
  if (daysBetween(today, startDate) > ZONE_SPREAD) {
    return {
      ...movedTo(
        progress,
        Math.min(openDays, firstUndoneDay(progress) ?? PATH_LENGTH),
        today,
      ),
      futureStart: {startDate, ...futureStart, seenOn: today},
    };
  }
  if (!futureStart || futureStart.seenOn === today) {
    return progress;
  }
  const lived = Math.min(
    PATH_LENGTH,
    daysBetween(startDate, futureStart.seenOn),
  );
  const leapt =
    Math.abs(daysBetween(futureStart.seenOn, today)) >
    Math.max(ZONE_SPREAD, lived);
  const reached = [...progress.earlierStarts, futureStart.startDate]
    .reverse()
    .find(start => leapt && start > startDate && start <= today);
  // A leap that lands far past that start may be an absence or another wrong date, which matters until day 7.
  const isNear = (start: DateKey): boolean =>
    daysBetween(start, today) <
    Math.max(PATH_LENGTH, daysBetween(futureStart.seenOn, start));
  const regained =
    reached && (isNear(reached) || openDays === PATH_LENGTH)
      ? reached
      : undefined;
  // Days lived past the week's end settle it, or an ended path would come back a year later.
  const inDoubt = leapt
    ? regained !== futureStart.startDate
    : today < futureStart.startDate && stepOn(progress, today) !== null;
  return {
    ...(regained ? movedTo(progress, 1, regained) : progress),
    futureStart: inDoubt ? {...futureStart, seenOn: today} : null,
  };
}

/** The progress as it stands on a date. It is the same object where nothing changes. */
export function followDate(before: PathProgress, today: DateKey): PathProgress {
  const progress = withSoundStart(before, today);
  const openDays = pathDayNumber(progress, today);
  return openDays > progress.openDays ? {...progress, openDays} : progress;
}

export const pathDayNumber = (
  {startDate}: PathProgress,
  today: DateKey,
): number =>
  Math.min(PATH_LENGTH, Math.max(1, daysBetween(startDate, today) + 1));

const lastUnlockedDay = (progress: PathProgress, today: DateKey): number =>
  Math.max(progress.openDays, pathDayNumber(progress, today));

export const isDayUnlocked = (
  progress: PathProgress,
  day: number,
  today: DateKey,
): boolean => day <= lastUnlockedDay(progress, today);

/** Starting again would clear a tick or lock a day. */
export const hasBegun = (progress: PathProgress, today: DateKey): boolean =>
  progress.completedDays.length > 0 || isDayUnlocked(progress, 2, today);

export const unlockDate = ({startDate}: PathProgress, day: number): DateKey =>
  addDays(startDate, day - 1);

/** The day whose step belongs to this date, or null once seven dates have passed. */
export const stepOn = (progress: PathProgress, date: DateKey): number | null =>
  daysBetween(progress.startDate, date) < PATH_LENGTH
    ? pathDayNumber(progress, date)
    : null;

/** Where the path's page begins: at today's step, or as near to the first undone day as is unlocked. */
export const dayToShow = (
  progress: PathProgress,
  active: boolean,
  today: DateKey,
): number =>
  (active && stepOn(progress, today)) ||
  Math.min(firstUndoneDay(progress) ?? 1, lastUnlockedDay(progress, today));

export function isStepDone(progress: PathProgress, date: DateKey): boolean {
  const day = stepOn(progress, date);
  return day !== null && progress.completedDays.includes(day);
}

/** Day 7's tick ends it, unless it has been picked up at an earlier day since. */
export function isPathOver(progress: PathProgress, today: DateKey): boolean {
  const step = stepOn(progress, today);
  return (
    step === null ||
    DAYS.slice(step - 1).every(day => progress.completedDays.includes(day))
  );
}

/** For a path that is over: when its last day was ticked, or else when its week ended. */
export const closingDate = (progress: PathProgress): DateKey =>
  progress.completedDays.includes(PATH_LENGTH)
    ? progress.lastActiveDate
    : addDays(progress.startDate, PATH_LENGTH);

/** The day to pick the path up at, where that would change what today holds. */
export function dayToPickUp(
  progress: PathProgress,
  today: DateKey,
): number | undefined {
  const day = firstUndoneDay(progress);
  return day && day < (stepOn(progress, today) ?? Infinity) ? day : undefined;
}

export function markDay(
  progress: PathProgress,
  day: number,
  done: boolean,
  today: DateKey,
): PathProgress {
  if (
    !Number.isInteger(day) ||
    day < 1 ||
    !isDayUnlocked(progress, day, today)
  ) {
    return progress;
  }
  const others = progress.completedDays.filter(each => each !== day);
  return {
    ...progress,
    completedDays: done ? [...others, day].sort((a, b) => a - b) : others,
    lastActiveDate: today,
    openDays: Math.max(progress.openDays, day),
  };
}

/** The paths that suit the intentions first, and otherwise in their own order. */
export function bestFitFirst(paths: Path[], intentions: Intention[]): Path[] {
  const distance = (path: Path): number => {
    const place = path.intentions.findIndex(each => intentions.includes(each));
    return place < 0 ? Number.MAX_SAFE_INTEGER : place;
  };
  return [...paths].sort(
    (a, b) => distance(a) - distance(b) || paths.indexOf(a) - paths.indexOf(b),
  );
}
