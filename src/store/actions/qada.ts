import {changeQada, type QadaChange} from '../../model/qada';
import {qadaChanged} from '../slices/qada';
import type {AppThunk} from '../types';
import {thisMoment} from './moment';

/** False where no count changed. */
export const editQada =
  (change: QadaChange): AppThunk<boolean> =>
  (dispatch, getState) => {
    const before = getState().qada;
    dispatch(qadaChanged(changeQada(before, change, dispatch(thisMoment()))));
    return getState().qada !== before;
  };
