import {isLocked} from '../../model/access';
import type {PathDay} from '../../model/content';
import {addDays, type DateKey} from '../../model/dates';
import {eveningDate} from '../../model/dayParts';
import {hasBegun, isPathOver, startsOf, stepOn} from '../../model/paths';
import type {RootState} from '../types';
import {selectCompletions} from './dhikr';
import {
  areLoaded,
  selectActivePath,
  selectActiveProgress,
  selectPremium,
} from './records';

/** The active path's day for a date. There is none while the path is locked, or after its week. */
export function selectStepOn(
  state: RootState,
  date: DateKey,
): PathDay | undefined {
  const path = selectActivePath(state);
  const progress = selectActiveProgress(state);
  const begun =
    progress && (date >= progress.startDate || date === state.clock.today);
  const day = begun && stepOn(progress, date);
  return path && day && !isLocked(path, selectPremium(state))
    ? path.days[day - 1]
    : undefined;
}

/** An answer stays with the question that it answered, whatever becomes of the path. */
export const selectQuestionOn = (
  state: RootState,
  date: DateKey,
): string | undefined =>
  state.logs[date]?.eveningQuestion ??
  selectStepOn(state, date)?.eveningQuestion;

/** The dates on which a path's day may have asked its question. */
export function selectDatesOfDay(
  {paths}: RootState,
  pathId: string,
  {dayIndex}: PathDay,
): DateKey[] {
  const progress = paths[pathId];
  return (progress ? startsOf(progress) : []).map(start =>
    addDays(start, dayIndex - 1),
  );
}

/** Those to show a field for. Picking a path up gives its done days new dates, which need none beside an answer. */
export function selectAnswerDates(
  state: RootState,
  pathId: string,
  day: PathDay,
): DateKey[] {
  const {logs, clock} = state;
  const asked = selectDatesOfDay(state, pathId, day).filter(
    date =>
      areLoaded(state, `logs/${date}`) &&
      (date <= clock.today || logs[date]) &&
      selectQuestionOn(state, date) === day.eveningQuestion,
  );
  const current = eveningDate(clock, null) ?? clock.today;
  const wanted = asked.filter(
    date => logs[date]?.eveningQuestion || date >= current,
  );
  return wanted.length > 0 ? wanted : asked;
}

export function selectDayIsDone(state: RootState): boolean {
  const step = selectStepOn(state, state.clock.today);
  return (
    selectCompletions(state).length > 0 &&
    (!step ||
      !!selectActiveProgress(state)?.completedDays.includes(step.dayIndex))
  );
}

export function selectHasBegun(
  {paths, clock}: RootState,
  pathId: string,
): boolean {
  const progress = paths[pathId];
  return !!progress && hasBegun(progress, clock.today);
}

/** The id of the active path, unless it is over. */
export function selectPathUnderWay(state: RootState): string | undefined {
  const progress = selectActiveProgress(state);
  return progress && !isPathOver(progress, state.clock.today)
    ? progress.pathId
    : undefined;
}
