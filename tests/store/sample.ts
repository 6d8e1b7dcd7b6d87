import sample from '../fixtures/format-1.json';
import {testServices} from '../support/harness';

export const TODAY = '2027-01-15';

export const SAMPLE_ROWS = Object.fromEntries(
  Object.entries(sample).map(([key, row]) => [key, JSON.stringify(row)]),
);

export const SAMPLE = Object.fromEntries(
  Object.entries(sample).map(([key, {data}]) => [key, data]),
);

/** The sample's phone on its last day. Billing is out of reach, so the stored entitlement stands. */
export function samplePhone(rows = {}) {
  const phone = testServices({rows: {...SAMPLE_ROWS, ...rows}});
  phone.billing.getEntitlement = () => Promise.reject(new Error('Offline'));
  return phone;
}
