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
import {modelCalendar, printedCalendar} from './calendar';
import {fillGaps, missingFrom, withEstimates} from './estimate';
import {ROWS} from './methods';
import type {Row} from './row';
import {moved, observerAt, type Observer, type SolarTimes} from './sky';

/** Days by which the zone's date runs ahead of its longitude's: one in Samoa, none in most places. */
function dateLineShift(observer: Observer, tz: string, day: number): number {
  if (!isKnownZone(tz)) {
    return 0;
  }
  const noon = observer.meanNoon * MINUTE;
  return Math.floor((noon + offsetAt(day * DAY + noon, tz)) / DAY);
}

const delayed = (times: SolarTimes, delay: Row['inRamadan']): SolarTimes =>
  delay
    ? {
        ...times,
        maghrib: moved(times.maghrib, delay.maghrib),
        isha: moved(times.isha, delay.maghrib + delay.wait),
      }
    : times;

/** A mosque's minutes can end suhoor sooner than the timetable does, and never later. */
function imsakOf(
  row: Row,
  printed: SolarTimes,
  shown: SolarTimes,
): number | null {
  if (printed.fajr === null || shown.fajr === null) {
    return null;
  }
  const fajr = Math.round(shown.fajr);
  const end = Math.min(Math.round(printed.fajr), fajr) - (row.imsak ?? 0);
  return end < fajr ? end : null;
}

const instantOf = (day: number, minutes: number | null): Instant | null =>
  minutes === null ? null : day * DAY + Math.round(minutes) * MINUTE;

/** The times of `days` dates in a row, on the city's calendar. */
export function timesFor(
  settings: TimeSettings,
  from: DateKey,
  days: number,
): DayTimes[] {
  const row = ROWS[settings.method];
  const observer = observerAt(settings.lat, settings.lng, settings.asr);
  const calendar = printedCalendar(row, settings);
  const model = modelCalendar(row, settings);
  const first = dayNumber(from);
  const shift = dateLineShift(observer, settings.tz, first);
  const found: DayTimes[] = [];
  for (let date = first; date < first + days; date++) {
    const day = date - shift;
    const delay =
      row.inRamadan && settings.isRamadan(date) ? row.inRamadan : undefined;
    let printed = delayed(calendar(day), delay);
    let times = adjust(printed, settings, observer, day);
    const filled = settings.estimateMissing ? missingFrom(printed) : [];
    if (filled.length > 0) {
      printed = withEstimates(printed, model(day));
      times = fillGaps(times, adjust(printed, settings, observer, day));
    }
    found.push({
      date: fromDayNumber(date),
      times: {
        fajr: instantOf(day, times.fajr),
        sunrise: instantOf(day, times.sunrise),
        dhuhr: instantOf(day, times.dhuhr),
        asr: instantOf(day, times.asr),
        maghrib: instantOf(day, times.maghrib),
        isha: instantOf(day, times.isha),
      },
      imsak: instantOf(day, imsakOf(row, printed, times)),
      estimated: times.estimated,
      filled,
      ramadanIsha:
        Boolean(delay?.wait) && times.isha !== null && !filled.includes('isha'),
      sky: times.sky,
    });
  }
  return found;
}
