import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {noEntitlement} from '../../model/access';
import type {Entitlement} from '../../model/records';

export const entitlement = createSlice({
  name: 'entitlement',
  initialState: noEntitlement(0),
  reducers: {
    entitlementChecked: (_, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

export const {entitlementChecked} = entitlement.actions;
