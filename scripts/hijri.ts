import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {DAY} from '../src/model/dates';
import {GENERATED} from './root';

interface Converter {
  /** Months count from 0 on both sides. */
  toGregorian(
    year: number,
    month: number,
    day: number,
  ): {gy: number; gm: number; gd: number};
}

// The calendar's present rule dates from 1423 (2002); moment-hijri's table ends with 1500 (2077).
const FIRST_YEAR = 1423;
const LAST_YEAR = 1500;

/** Writes the Umm al-Qura month lengths, so that the app need not load moment. */
export function buildHijri(): void {
  const converter: Converter = require('moment-hijri').iConvert;
  const startOf = (months: number): number => {
    const year = FIRST_YEAR + Math.floor(months / 12);
    const {gy, gm, gd} = converter.toGregorian(year, months % 12, 1);
    return Date.UTC(gy, gm, gd) / DAY;
  };
  const longMonths = Array.from(
    {length: (LAST_YEAR - FIRST_YEAR + 1) * 12},
    (_, i) => startOf(i + 1) - startOf(i) - 29,
  ).join('');
  if (!/^[01]+$/.test(longMonths)) {
    throw new Error('moment-hijri has a month of neither 29 nor 30 days');
  }
  mkdirSync(GENERATED, {recursive: true});
  writeFileSync(
    join(GENERATED, 'hijri.json'),
    JSON.stringify({firstYear: FIRST_YEAR, firstDay: startOf(0), longMonths}),
  );
}
