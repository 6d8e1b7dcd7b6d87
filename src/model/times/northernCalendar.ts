import {DAY} from '../dates';
import {TIME_NAMES} from '../prayers';
import {remembered} from '../remembered';
import {northernDay, type NorthernDay} from './northernDay';
import type {Calendar} from './sky';
import {summerOf} from './summer';

const JUNE = 5;

/** Diyanet's calendar from 44.3° N. A day comes out the same whichever others are asked for. */
export function northernCalendar(sunTimes: Calendar): Calendar {
  const dayAt = remembered((day: number) => northernDay(sunTimes(day)));
  const summerIn = remembered((year: number) =>
    summerOf(dayAt, Date.UTC(year, JUNE, 21) / DAY),
  );
  return day => {
    const plain = dayAt(day);
    const summer = summerIn(new Date(day * DAY).getUTCFullYear())(day);
    if (summer.fajr === undefined && summer.isha === undefined) {
      return plain;
    }
    const times: NorthernDay = {
      fajr: summer.fajr ?? plain.fajr,
      sunrise: summer.sunrise ?? plain.sunrise,
      dhuhr: plain.dhuhr,
      asr: plain.asr,
      maghrib: summer.maghrib ?? plain.maghrib,
      isha: summer.isha ?? plain.isha,
      estimated: [],
      sky: plain.sky,
    };
    times.estimated = TIME_NAMES.filter(
      name => times[name] !== plain[name] || plain.estimated.includes(name),
    );
    return times;
  };
}
