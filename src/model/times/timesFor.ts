import {
  DAY,
  MINUTE,
  dayNumber,
  fromDayNumber,
  type DateKey,
  type Instant,
} from '../dates';
import type {DayTimes, TimeSettings} from '../prayers';
import {isKnownZone, offsetAt} from '../zone';
import {adjust} from './adjust';
import {diyanetTimes} from './diyanet';
import {mwlTimes} from './mwl';
import {northernCalendar} from './northernCalendar';
import {EUROPE_ISHA_ALTITUDE} from './northernDay';
import {NORTHERN_LATITUDE, europeCalendarFit} from './regions';
import {observerAt, type Observer, type SolarTimes} from './sky';

type Calendar = (day: number) => SolarTimes;

function calendarFor(settings: TimeSettings, observer: Observer): Calendar {
  if (settings.method === 'mwl') {
    return day => mwlTimes(observer, day);
  }
  if (!settings.europeCalendar || europeCalendarFit(settings) === 'none') {
    return day => diyanetTimes(observer, day);
  }
  return settings.lat < NORTHERN_LATITUDE
    ? day => diyanetTimes(observer, day, EUROPE_ISHA_ALTITUDE)
    : northernCalendar(observer);
}

/** Days by which the zone's date runs ahead of its longitude's: one in Samoa, none in most places. */
function dateLineShift(observer: Observer, tz: string, day: number): number {
  if (!isKnownZone(tz)) {
    return 0;
  }
  const noon = observer.meanNoon * MINUTE;
  return Math.floor((noon + offsetAt(day * DAY + noon, tz)) / DAY);
}

const instantOf = (day: number, minutes: number | null): Instant | null =>
  minutes === null ? null : day * DAY + Math.round(minutes) * MINUTE;

/** The times of `days` dates in a row, on the city's calendar. */
export function timesFor(
  settings: TimeSettings,
  from: DateKey,
  days: number,
): DayTimes[] {
  const observer = observerAt(settings);
  const calendar = calendarFor(settings, observer);
  const first = dayNumber(from);
  const shift = dateLineShift(observer, settings.tz, first);
  const rows: DayTimes[] = [];
  for (let date = first; date < first + days; date++) {
    const day = date - shift;
    const plain = calendar(day);
    const times = adjust(plain, settings, observer, day);
    rows.push({
      date: fromDayNumber(date),
      times: {
        fajr: instantOf(day, times.fajr),
        sunrise: instantOf(day, times.sunrise),
        dhuhr: instantOf(day, times.dhuhr),
        asr: instantOf(day, times.asr),
        maghrib: instantOf(day, times.maghrib),
        isha: instantOf(day, times.isha),
      },
      estimated: plain.estimated ?? [],
    });
  }
  return rows;
}
