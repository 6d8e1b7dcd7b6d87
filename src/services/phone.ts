import {t} from '../i18n';
import {deviceBilling} from './billing/device';
import {systemClock} from './clock';
import {commonServices} from './common';
import {deviceReminders} from './reminders/device';
import type {Services} from './types';

export const phoneServices = (): Services => ({
  ...commonServices(),
  reminders: deviceReminders(t('reminders.title')),
  // Metro drops a `require` behind a false __DEV__, so a release holds no sample store.
  billing: __DEV__
    ? require('./billing/sample').sampleBilling()
    : deviceBilling(systemClock),
});
