// Prints prayer times as CSV: npm run -s timetable -- FILE
// FILE is a JSON array of places; docs/prayer-times.md has an example.
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {timeOf} from '../src/model/dates';
import {METHODS, TIME_NAMES, byPrayer} from '../src/model/prayers';
import {timesFor} from '../src/model/times';
import {isKnownZone, wallClock} from '../src/model/zone';

const place = z.object({
  id: z.string().regex(/^[^,"\n]+$/, 'Must hold no comma, quote or line break'),
  method: z.enum(METHODS),
  country: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  tz: z.string().refine(isKnownZone, 'Unknown time zone'),
  europeCalendar: z.boolean().default(false),
  hanafiAsr: z.boolean().default(false),
  from: z.string().date(),
  days: z.number().int().positive(),
});

function rowsOf({id, from, days, ...rest}: z.infer<typeof place>): string[] {
  const settings = {...rest, adjustments: byPrayer(() => 0)};
  return timesFor(settings, from, days).map(({date, times}) => {
    const clocks = TIME_NAMES.map(name => {
      const at = times[name];
      return at === null ? '' : timeOf(wallClock(at, settings.tz).minutes);
    });
    return [id, date, ...clocks].join(',');
  });
}

function timetable(file: string | undefined): string {
  if (!file) {
    throw new Error('Usage: npm run -s timetable -- FILE');
  }
  const places = z
    .array(place)
    .safeParse(JSON.parse(readFileSync(file, 'utf8')));
  if (!places.success) {
    const faults = places.error.issues.map(
      ({path, message}) => `${[file, ...path].join(', ')}: ${message}`,
    );
    throw new Error(faults.join('\n'));
  }
  const header = ['id', 'date', ...TIME_NAMES].join(',');
  return [header, ...places.data.flatMap(rowsOf)].join('\n');
}

try {
  console.log(timetable(process.argv[2]));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
