import sample from '../fixtures/format-2.json';
import {testServices} from '../support/harness';

export const TODAY = '2027-01-15';

export const rowsOf = fixture =>
  Object.fromEntries(
    Object.entries(fixture).map(([key, row]) => [key, JSON.stringify(row)]),
  );

export const recordsOf = fixture =>
  Object.fromEntries(
    Object.entries(fixture).map(([key, {data}]) => [key, data]),
  );

export const SAMPLE_ROWS = rowsOf(sample);
export const SAMPLE = recordsOf(sample);

/** A phone on the samples' last day. Billing is out of reach, so the stored entitlement stands. */
export function offlinePhone(rows) {
  const phone = testServices({rows});
  phone.billing.getEntitlement = () => Promise.reject(new Error('Offline'));
  return phone;
}

export const samplePhone = (rows = {}) =>
  offlinePhone({...SAMPLE_ROWS, ...rows});
