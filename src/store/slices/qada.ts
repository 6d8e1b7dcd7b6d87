import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {NO_QADA} from '../../model/qada';
import type {Qada} from '../../model/records';

export const qada = createSlice({
  name: 'qada',
  initialState: NO_QADA,
  reducers: {qadaChanged: (_, {payload}: PayloadAction<Qada>) => payload},
});

export const {qadaChanged} = qada.actions;
