import {dayNumber} from '../dates';
import type {TimeSettings} from '../prayers';
import {MODEL_LATITUDE, missingFrom, withEstimates} from './estimate';
import {northernCalendar} from './northernCalendar';
import type {Area, Row} from './row';
import {observerAt, type Calendar} from './sky';
import {solver} from './solver';

/** The same timetable on the city's meridian, at a latitude where every time occurs. */
export function modelCalendar(
  row: Row,
  {lat, lng, asr}: TimeSettings,
): Calendar {
  const latitude = lat < 0 ? -MODEL_LATITUDE : MODEL_LATITUDE;
  return solver(row, observerAt(latitude, lng, asr), 0);
}

function calendarIn(area: Area, row: Row, settings: TimeSettings): Calendar {
  const figures = {...row, ...row.byPlace?.(settings), ...area};
  const [lat, lng] = area.point ?? [settings.lat, settings.lng];
  const plain = solver(
    figures,
    observerAt(lat, lng, settings.asr),
    settings.height,
  );
  switch (figures.estimates) {
    case undefined:
      return plain;
    case 'diyanet':
      return northernCalendar(plain);
    case 'latitude45': {
      const model = modelCalendar(row, settings);
      return day => {
        const times = plain(day);
        const estimated = missingFrom(times);
        return estimated.length > 0
          ? {...withEstimates(times, model(day)), estimated}
          : times;
      };
    }
  }
}

/** What a timetable prints for the city, outside Ramadan. */
export function printedCalendar(row: Row, settings: TimeSettings): Calendar {
  const area = row.areas?.[settings.area ?? ''] ?? {};
  const current = calendarIn(area, row, settings);
  if (!area.before) {
    return current;
  }
  const change = dayNumber(area.before.date);
  const earlier = calendarIn(area.before.area, row, settings);
  return day => (day < change ? earlier(day) : current(day));
}
