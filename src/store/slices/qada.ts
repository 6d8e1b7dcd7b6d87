import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {QADA_PRAYERS} from '../../model/prayers';
import {LIMITS, type QadaCount} from '../../model/records';

export const qada = createSlice({
  name: 'qada',
  initialState: QADA_PRAYERS.map((prayer): QadaCount => ({prayer, count: 0})),
  reducers: {
    qadaSet(state, {payload: {prayer, count}}: PayloadAction<QadaCount>) {
      if (Number.isInteger(count) && count >= 0 && count <= LIMITS.qada) {
        state[QADA_PRAYERS.indexOf(prayer)].count = count;
      }
    },
  },
});

export const {qadaSet} = qada.actions;
