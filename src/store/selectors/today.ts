import {isLocked} from '../../model/access';
import type {PathDay} from '../../model/content';
import type {DateKey} from '../../model/dates';
import {stepOn} from '../../model/paths';
import type {RootState} from '../types';
import {selectActivePath, selectActiveProgress, selectPremium} from './records';

/** The active path's day for a date. There is none while the path is locked, or after its week. */
export function selectStepOn(
  state: RootState,
  date: DateKey,
): PathDay | undefined {
  const path = selectActivePath(state);
  const progress = selectActiveProgress(state);
  const day = progress && stepOn(progress, date);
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
  const {today} = state.clock;
  const log = state.logs[today];
  return !!log?.dhikrDone && (log.pathTaskDone || !selectStepOn(state, today));
}
