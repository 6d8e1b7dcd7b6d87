import {MINUTE, type Instant} from './dates';
import {remembered} from './remembered';

function makeFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}

// A refusal is kept too: on Android it costs a search of every zone's name.
export const formatterFor = remembered(makeFormatter);

/** The offset by the phone's own zone data, or undefined for a zone that it lacks. */
export function phoneOffset(
  instant: Instant,
  zone: string,
): number | undefined {
  // Hermes has `formatToParts` wrong on iOS.
  const text = formatterFor(zone)?.format(instant);
  if (text === undefined) {
    return undefined;
  }
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  const shown = Date.UTC(year, month - 1, day, hour, minute);
  return shown - Math.floor(instant / MINUTE) * MINUTE;
}
