import type {DateKey} from '../dates';
import type {AsrSchool} from '../prayers';
import type {Position} from './europe';
import type {SunKind} from './sun';
import type {TwilightLimit} from './twilight';

/** How a timetable gets its six times from the sun. Angles are degrees below the horizon. */
export interface Figures {
  fajr: number;
  isha: number | {minutesAfterMaghrib: number};
  /** Added before rounding to the nearest minute, so 0.5 rounds up. */
  minutes?: [
    fajr: number,
    sunrise: number,
    dhuhr: number,
    asr: number,
    maghrib: number,
    isha: number,
  ];
  /** The angle of sunrise and sunset, where it is not the level horizon's. */
  horizon?: number;
  /** Maghrib's angle, where it waits beyond sunset. */
  maghrib?: number;
  /** Times the root of the city's height in metres, this is added to the horizon's angle. */
  dip?: number;
  /** The same for the angles of fajr and isha. */
  twilightDip?: number;
  /** The sun is read once, at 0h UT, instead of at each time's own moment. */
  dailySun?: SunKind;
  /** Fajr and isha are no further from sunrise and sunset than this. */
  longestTwilight?: TwilightLimit;
  /** The timetable's own estimates, where they need more than the day in hand. */
  estimates?: 'diyanet' | 'latitude45';
}

/** One of an authority's own zones, and the figures that differ there. */
export interface Area extends Partial<Figures> {
  /** Where its one table is computed, in place of each city's own coordinates. */
  point?: [lat: number, lng: number];
  /** What held until the authority changed the zone. */
  before?: {date: DateKey; area: Area};
}

/** A timetable. */
export interface Row extends Figures {
  /** The asr that it prints, where that is not the standard one. */
  asr?: AsrSchool;
  /** Minutes before fajr at which it ends suhoor. */
  imsak?: number;
  /** In Ramadan, minutes added to maghrib, and to the wait from maghrib until isha. */
  inRamadan?: {maghrib: number; wait: number};
  areas?: Record<string, Area>;
  /** The figures that differ with latitude or country. */
  byPlace?: (place: Position) => Partial<Figures>;
}
