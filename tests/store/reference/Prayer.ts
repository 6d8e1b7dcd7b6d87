import {dateIn, shift} from './dates';

export const FIVE = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
export const SIX = [...FIVE, 'witr'];

const noneOf = names => Object.fromEntries(names.map(name => [name, 0]));

export class Prayer {
  city = null;
  methods = {};
  minutes = {};
  asr = null;
  marks = {};
  /** `last` is the date of the latest change, with how many were made up on it. */
  qada = {owed: noneOf(SIX), madeUp: 0, last: null};
  /** The first date with prayer reminders again, or 'never', which sorts after every date. */
  pausedUntil = '';

  constructor(world) {
    this.world = world;
  }

  /** No pause lasts over ten days, or twelve across zones, so a longer one is a wrong clock's. */
  get pauseEnds() {
    const tooLong =
      this.pausedUntil !== 'never' && this.pausedUntil > shift(this.today, 12);
    return tooLong ? '' : this.pausedUntil;
  }

  get today() {
    return dateIn(this.world.now, this.city?.tz ?? this.world.zone);
  }

  get minutesHere() {
    return (this.minutes[this.city.id] ??= noneOf(FIVE));
  }

  adjust(name, by) {
    if (Math.abs(by) <= 30) {
      this.minutesHere[name] = by;
    }
  }

  mark(date, name, done) {
    if (date <= this.today && date >= shift(this.today, -6)) {
      (this.marks[date] ??= {})[name] = done;
    }
  }

  changeQada(names, change, areMadeUp) {
    const {owed, madeUp, last} = this.qada;
    const changes = names
      .map(name => [name, change(owed[name])])
      .filter(([name, to]) => to >= 0 && to <= 99_999 && to !== owed[name]);
    if (changes.length > 0) {
      const on = this.world.today;
      const more = areMadeUp ? changes.length : 0;
      this.qada = {
        owed: {...owed, ...Object.fromEntries(changes)},
        madeUp: madeUp + more,
        last: {on, madeUp: (last?.on === on ? last.madeUp : 0) + more},
      };
    }
  }

  stepQada(names, step) {
    this.changeQada(names, count => count + step, step < 0);
  }

  typeQada(names, count) {
    this.changeQada(names, () => count, false);
  }
}
