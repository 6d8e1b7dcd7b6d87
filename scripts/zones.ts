import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import moment, {type MomentZone} from 'moment-timezone';
import {DAY, MINUTE, type Instant} from '../src/model/dates';
import type {RuleChange, ZoneTable} from '../src/model/zoneTable';
import {ROOT} from './root';

const FOLDER = join(ROOT, 'src/model/generated');
const CHANGELOG = join(ROOT, 'node_modules/moment-timezone/changelog.md');

const YEARS_BACK = 10;
const YEARS_AHEAD = 15;
/** Whole weeks, since clocks change on a weekday. */
const YEAR = 364 * DAY;
/** Longer than a weekday or Ramadan moves a clock change from one year to the next. */
const LASTING = 30 * DAY;
/** By then the old rule has had its turn too, even in a year when it comes a week later. */
const EVIDENT_AFTER = 8 * DAY;
/** More than one: where a country goes back to a former rule, a very old phone is right by chance. */
const PAST_CHANGES = 3;

/** When the package took this data in, and so the last day on which it is known to have been the newest. */
function publishedAt(): Instant {
  const {dataVersion} = moment.tz;
  const date = readFileSync(CHANGELOG, 'utf8')
    .split('### ')
    .reverse()
    .find(entry => entry.includes(`TZDB \`${dataVersion}\``))
    ?.match(/\d{4}-\d\d-\d\d/);
  if (!date) {
    throw new Error(`${CHANGELOG} gives no date for ${dataVersion}`);
  }
  return Date.parse(date[0]);
}

function pack(zone: MomentZone, from: Instant, until: Instant): string {
  const minutesAt = (instant: Instant): number => -zone.utcOffset(instant);
  const changes = zone.untils.filter(
    at => at > from && at < until && minutesAt(at) !== minutesAt(at - 1),
  );
  return [
    minutesAt(from),
    ...changes.flatMap((at, i) => [
      (at - (changes[i - 1] ?? from)) / MINUTE,
      minutesAt(at),
    ]),
  ]
    .map(minutes => minutes.toString(36))
    .join(' ');
}

/** Each time that the zone's clock began to differ, for weeks on end, from the year before. */
function ruleChangesOf(
  zone: MomentZone,
  from: Instant,
  until: Instant,
): RuleChange[] {
  const changes: RuleChange[] = [];
  let start = from;
  for (let day = from; day < until; day += DAY) {
    if (zone.utcOffset(day) === zone.utcOffset(day - YEAR)) {
      start = day + DAY;
    } else if (day - start === LASTING) {
      const [country] = zone.countries();
      changes.push({zone: zone.name, country, at: start + EVIDENT_AFTER});
    }
  }
  return changes;
}

/** Antarctic stations' clocks are often recorded years late, so they say little of a phone's age. */
const isInhabited = (zone: MomentZone): boolean =>
  zone.countries().some(country => country !== 'AQ');

/** Such as the end of a year's trial. A later decision may well move it, with nothing called off. */
const followsOn = (change: RuleChange, earlier: RuleChange): boolean =>
  change.zone === earlier.zone &&
  change.at > earlier.at &&
  change.at < earlier.at + 2 * YEAR;

export function zoneTable(published: Instant): ZoneTable {
  const year = new Date(published).getUTCFullYear();
  const from = Date.UTC(year - YEARS_BACK, 0);
  const until = Date.UTC(year + YEARS_AHEAD + 1, 0);
  const alike = new Map<string, MomentZone[]>();
  for (const name of moment.tz.names()) {
    const zone = moment.tz.zone(name) as MomentZone;
    const packed = pack(zone, from, until);
    alike.set(packed, [...(alike.get(packed) ?? []), zone]);
  }
  const changes = [...alike.values()]
    .flatMap(zones => zones.find(isInhabited) ?? [])
    .flatMap(zone => ruleChangesOf(zone, from, published + 2 * YEAR))
    .sort((a, b) => b.at - a.at);
  return {
    from,
    until,
    pastChanges: changes
      .filter(({at}) => at <= published)
      .filter(
        ({country}, i, all) =>
          all.findIndex(other => other.country === country) === i,
      )
      .slice(0, PAST_CHANGES),
    plannedChanges: changes.filter(
      change =>
        change.at > published &&
        !changes.some(other => followsOn(change, other)),
    ),
    names: [...alike.values()].map(zones =>
      zones.map(({name}) => `<${name}>`).join(''),
    ),
    offsets: [...alike.keys()],
  };
}

/** Writes every zone's offsets, so that the app need not load moment. */
export function buildZones(): void {
  mkdirSync(FOLDER, {recursive: true});
  writeFileSync(
    join(FOLDER, 'zones.json'),
    JSON.stringify(zoneTable(publishedAt())),
  );
}
