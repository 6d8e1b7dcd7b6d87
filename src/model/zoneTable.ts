import {MINUTE, type Instant} from './dates';
import generated from './generated/zones.json';
import {remembered} from './remembered';

export interface RuleChange {
  zone: string;
  country: string;
  /** An instant at which the new rule and the old give different clocks. */
  at: Instant;
}

/** The offsets that ship with the app. Plain strings, since Hermes loads those for nothing. */
export interface ZoneTable {
  from: Instant;
  until: Instant;
  /** The latest to have taken effect when the data was published, newest first. */
  pastChanges: RuleChange[];
  /** Those that were still to come, and so could yet be called off. */
  plannedChanges: RuleChange[];
  /** For each of `offsets`, the zones that keep it, as `<Asia/Aden><Asia/Riyadh>`. */
  names: string[];
  /** Minutes in base 36: an offset, how long it lasts, the next offset, and so on. */
  offsets: string[];
}

export const TABLE: ZoneTable = generated;

interface Span {
  offset: number;
  until: Instant;
}

export function rowOf(zone: string): number {
  const whole = `<${zone}>`;
  return TABLE.names.findIndex(names => names.includes(whole));
}

function unpack(zone: string): Span[] {
  const numbers = (TABLE.offsets[rowOf(zone)]?.split(' ') ?? []).map(
    minutes => parseInt(minutes, 36) * MINUTE,
  );
  const spans: Span[] = [];
  let until = TABLE.from;
  for (let i = 0; i < numbers.length; i += 2) {
    until += numbers[i + 1] ?? Infinity;
    spans.push({offset: numbers[i], until});
  }
  return spans;
}

const spansOf = remembered(unpack);

/** Undefined for a zone that the table lacks. Outside its years, the nearest offset holds. */
export const tableOffset = (
  instant: Instant,
  zone: string,
): number | undefined =>
  spansOf(zone).find(({until}) => instant < until)?.offset;
