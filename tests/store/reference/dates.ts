export const MINUTE = 60_000;
export const DAY = 86_400_000;
const calendars = {};

export const dateIn = (instant, timeZone) =>
  (calendars[timeZone] ??= new Intl.DateTimeFormat('sv', {timeZone})).format(
    instant,
  );

export const shift = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysSince = (earlier, date) =>
  (Date.parse(date) - Date.parse(earlier)) / DAY;
