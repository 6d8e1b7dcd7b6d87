import fc from 'fast-check';
import {addDays} from '../../src/model/dates';

export const anyDate = fc.nat(3000).map(days => addDays('2026-01-01', days));

export const anyInstant = fc.noBias(
  fc.integer({min: Date.UTC(2026, 0), max: Date.UTC(2034, 0)}),
);

export const oneOf = fc.constantFrom;

export const between = (min, max) => fc.noBias(fc.integer({min, max}));

export const mostlyYes = oneOf(true, true, false);
