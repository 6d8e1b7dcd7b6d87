import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {systemClock} from '../clock';
import type {BillingService} from '../types';
import {localBilling} from './local';

export const sampleBilling = (): BillingService =>
  localBilling(systemClock, createAsyncStorage('sample-store'));
