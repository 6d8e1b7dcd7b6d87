import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services/types';
import type {Writer} from './persistence/writer';
import type {Queue} from './queue';
import type {RootState} from './reducer';

export type {RootState};

export interface Context extends Services {
  writer: Writer;
  /** Reads and erasure take turns, so that no read lands on newer state. */
  storageTurn: Queue;
  remindersTurn: Queue;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Context,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
