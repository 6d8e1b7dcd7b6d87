import type {DateKey} from '../../model/dates';
import {areLoaded} from '../selectors/records';
import {answerWritten, gratitudeWritten} from '../slices/logs';
import type {AppThunk} from '../types';
import {prepareLog} from './prepareDay';

/** A date that was never opened gets its log from the first word written for it. */
export const writeNote =
  (date: DateKey, text: string, question?: string): AppThunk =>
  (dispatch, getState) => {
    if (!areLoaded(getState(), `logs/${date}`)) {
      return;
    }
    if (!getState().logs[date]) {
      dispatch(prepareLog(date));
    }
    dispatch(
      question
        ? answerWritten({date, text, question})
        : gratitudeWritten({date, text}),
    );
  };
