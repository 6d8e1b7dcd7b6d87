import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {noEntitlement} from '../../model/access';
import type {Entitlement} from '../../model/records';

export const entitlement = createSlice({
  name: 'entitlement',
  initialState: noEntitlement(0),
  reducers: {
    entitlementChecked: (state, {payload}: PayloadAction<Entitlement>) =>
      !payload.premium && (state.premium || state.ended)
        ? {...payload, ended: true}
        : payload,
    endTold(state) {
      delete state.ended;
    },
  },
});

export const {entitlementChecked, endTold} = entitlement.actions;
