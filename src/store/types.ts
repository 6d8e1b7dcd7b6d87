import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services/types';
import type {Staging} from './persistence/staging';
import type {Writer} from './persistence/writer';
import type {Queue} from './queue';
import type {RootState} from './reducer';

export type {RootState};

export interface Context extends Services {
  writer: Writer;
  staging: Staging;
  /** Rebuilds of the reminders run one after another. */
  reminderQueue: Queue;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Context,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
