import {PATH_LENGTH, type Intention, type Path} from './content';
import {addDays, daysBetween, type DateKey} from './dates';
import type {PathProgress} from './records';

export const beginPath = (pathId: string, today: DateKey): PathProgress => ({
  pathId,
  startDate: today,
  completedDays: [],
  lastActiveDate: today,
});

export const pathDayNumber = (
  {startDate}: PathProgress,
  today: DateKey,
): number =>
  Math.min(PATH_LENGTH, Math.max(1, daysBetween(startDate, today) + 1));

export const isDayOpen = (
  progress: PathProgress,
  day: number,
  today: DateKey,
): boolean =>
  day <= pathDayNumber(progress, today) || progress.completedDays.includes(day);

export const openingDate = ({startDate}: PathProgress, day: number): DateKey =>
  addDays(startDate, day - 1);

/** The day whose step belongs to this date, or null once seven dates have passed. */
export const stepOn = (progress: PathProgress, date: DateKey): number | null =>
  daysBetween(progress.startDate, date) < PATH_LENGTH
    ? pathDayNumber(progress, date)
    : null;

export function isStepDone(progress: PathProgress, date: DateKey): boolean {
  const day = stepOn(progress, date);
  return day !== null && progress.completedDays.includes(day);
}

export const isPathOver = (progress: PathProgress, today: DateKey): boolean =>
  stepOn(progress, today) === null ||
  progress.completedDays.includes(PATH_LENGTH);

export function markDay(
  progress: PathProgress,
  day: number,
  done: boolean,
  today: DateKey,
): PathProgress {
  if (!Number.isInteger(day) || day < 1 || !isDayOpen(progress, day, today)) {
    return progress;
  }
  const others = progress.completedDays.filter(each => each !== day);
  return {
    ...progress,
    completedDays: done ? [...others, day].sort((a, b) => a - b) : others,
    lastActiveDate: today,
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
