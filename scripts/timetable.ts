// Prints prayer times as CSV: npm run -s timetable -- FILE
// FILE is a JSON array of places; docs/prayer-times.md has an example.
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {nearestCity} from '../src/content/cities';
import {timeSettingsFor} from '../src/content/timeSettings';
import {timeOf} from '../src/model/dates';
import {
  ASR_SCHOOLS,
  METHODS,
  TIME_NAMES,
  type Place,
} from '../src/model/prayers';
import {timesFor} from '../src/model/times';
import {isKnownZone, wallClock} from '../src/model/zone';

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

const entry = z
  .object({
    id: z
      .string()
      .regex(/^[^,"\n]+$/, 'Must hold no comma, quote or line break'),
    near: z.tuple([latitude, longitude]).optional(),
    country: z.string().optional(),
    lat: latitude.optional(),
    lng: longitude.optional(),
    tz: z.string().refine(isKnownZone, 'Unknown time zone').optional(),
    method: z.enum(METHODS).optional(),
    europeCalendar: z.boolean().optional(),
    asr: z.enum(ASR_SCHOOLS).optional(),
    estimateMissing: z.boolean().optional(),
    from: z.string().date(),
    days: z.number().int().positive(),
  })
  .transform(({near, country, lat, lng, tz, ...rest}, context) => {
    if (near) {
      return {...rest, place: nearestCity(near[0], near[1]).city};
    }
    if (country && tz && lat !== undefined && lng !== undefined) {
      const place: Place = {id: '', country, lat, lng, tz};
      return {...rest, place};
    }
    context.addIssue({
      code: 'custom',
      message: 'Needs near, or else country, lat, lng and tz',
    });
    return z.NEVER;
  });

function rowsOf({
  id,
  place,
  from,
  days,
  europeCalendar,
  ...choices
}: z.infer<typeof entry>): string[] {
  const method =
    choices.method === 'diyanet' && europeCalendar
      ? 'diyanetEurope'
      : choices.method;
  const settings = timeSettingsFor(place, {...choices, method});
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
    .array(entry)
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
