import type {NorthernDay} from './northernDay';
import {DAY_MINUTES} from './sky';

type Twilight = 'fajr' | 'isha';
type Estimate = Record<Twilight | 'sunrise' | 'maghrib', number>;
type DayAt = (day: number) => NorthernDay;

/** The times that take the place of the sun's on a day; none for most of the year. */
type Summer = (day: number) => Partial<Estimate>;

/** Fajr's angle over isha's. */
const FAJR_TO_ISHA = 18 / 16;
/** Minutes over which the estimates blend back into the sun's own times. */
const BLEND = {fajr: 20, isha: -20};
const HALF_YEAR = 182;

const nightOf = ({sunrise, maghrib}: NorthernDay): number =>
  DAY_MINUTES - (maghrib - sunrise);

/** The last day of an unbroken run that holds, walking from `start`, which is not asked. */
function lastDay(
  start: number,
  step: number,
  holds: (day: number) => boolean,
): number {
  let day = start;
  while (Math.abs(day - start) < HALF_YEAR && holds(day + step)) {
    day += step;
  }
  return day;
}

/** The days to estimate, and the share of the night that passes between maghrib and isha. */
function periodOf(
  dayAt: DayAt,
  midsummer: number,
): {first: number; last: number; share: number} | null {
  const hasNoDawn = (day: number) => dayAt(day).fajr === null;
  const dawnless = hasNoDawn(midsummer);
  const first = dawnless ? lastDay(midsummer, -1, hasNoDawn) : midsummer;
  const last = dawnless ? lastDay(midsummer, 1, hasNoDawn) : midsummer;
  const model = dayAt(dawnless ? first - 1 : midsummer);
  if (model.fajr === null) {
    return null;
  }
  const thirdOfDark = (model.fajr + DAY_MINUTES - model.maghrib) / 3;
  const ishaIsLate =
    model.isha !== null && model.isha > model.maghrib + thirdOfDark;
  return dawnless || ishaIsLate
    ? {first, last, share: thirdOfDark / nightOf(model)}
    : null;
}

function estimateOf(day: NorthernDay, share: number): Estimate {
  const {sunrise, maghrib} = day;
  const dusk = share * nightOf(day);
  return {
    fajr: sunrise - dusk * FAJR_TO_ISHA,
    sunrise,
    maghrib,
    isha: maghrib + dusk,
  };
}

const noWiderThan = (times: Estimate, limit: Estimate): Estimate => ({
  fajr: Math.max(times.fajr, limit.fajr),
  sunrise: Math.max(times.sunrise, limit.sunrise),
  maghrib: Math.min(times.maghrib, limit.maghrib),
  isha: Math.min(times.isha, limit.isha),
});

/** Diyanet's estimates for the short nights around a 21 June. */
export function summerOf(dayAt: DayAt, midsummer: number): Summer {
  const period = periodOf(dayAt, midsummer);
  if (!period) {
    return () => ({});
  }
  const {first, last, share} = period;
  const {estimated} = dayAt(midsummer);
  const isCapped =
    estimated.includes('sunrise') && estimated.includes('maghrib');
  const sinceMidsummer = [estimateOf(dayAt(midsummer), share)];

  // A capped day follows the drifting noon; the calendar holds it to one peak at midsummer.
  function inPeriod(day: number): Estimate {
    if (!isCapped) {
      return estimateOf(dayAt(day), share);
    }
    if (day < midsummer) {
      return noWiderThan(estimateOf(dayAt(day), share), sinceMidsummer[0]);
    }
    for (let i = sinceMidsummer.length; i <= day - midsummer; i++) {
      const times = estimateOf(dayAt(midsummer + i), share);
      sinceMidsummer.push(noWiderThan(times, sinceMidsummer[i - 1]));
    }
    return sinceMidsummer[day - midsummer];
  }

  function blend(name: Twilight, edge: number, step: number) {
    const start = inPeriod(edge)[name];
    const mark = start + BLEND[name];
    const end = lastDay(edge, step, day => {
      const time = dayAt(day)[name];
      return time === null || (name === 'fajr' ? time < mark : time > mark);
    });
    return (day: number): number | undefined =>
      (end - day) * step >= 0
        ? start + (BLEND[name] * (day - edge)) / (end - edge)
        : undefined;
  }

  const [spring, autumn] = [
    [first, -1],
    [last, 1],
  ].map(([edge, step]) => ({
    fajr: blend('fajr', edge, step),
    isha: blend('isha', edge, step),
  }));

  return day => {
    if (day >= first && day <= last) {
      return inPeriod(day);
    }
    const side = day < first ? spring : autumn;
    return {fajr: side.fajr(day), isha: side.isha(day)};
  };
}
