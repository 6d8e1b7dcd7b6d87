import {isLocked} from '../../model/access';
import type {PathDay} from '../../model/content';
import type {DateKey} from '../../model/dates';
import {hasBegun, isPathOver, stepOn} from '../../model/paths';
import type {RootState} from '../types';
import {selectCompletions} from './dhikr';
import {selectActivePath, selectActiveProgress, selectPremium} from './records';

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
