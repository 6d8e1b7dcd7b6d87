import {daysSince, shift} from './dates';

export const WEEK = [1, 2, 3, 4, 5, 6, 7];

export class Paths {
  active = null;
  /** `open` days are surely open. A walk that is `shaken` by a wrong clock may have more. */
  walks = {};
  words = {};

  constructor(world) {
    this.world = world;
  }

  allows(id) {
    return id === 'inner-peace' || this.world.premium;
  }

  /** Null after its week. Undefined where no rule says, since the clock is out from the one it began by. */
  stepOf({start, daysOut}) {
    const day = Math.max(1, daysSince(start, this.world.today) + 1);
    if (daysOut === this.world.daysOut) {
      return day > 7 ? null : day;
    }
  }

  followClock() {
    const {daysOut} = this.world;
    for (const walk of Object.values(this.walks)) {
      if (walk.beganAhead && walk.daysOut !== daysOut) {
        // No rule says from which day it goes on, so its new start is the app's to choose.
        Object.assign(walk, {start: null, daysOut, shaken: true});
        continue;
      }
      // A start that was years behind looks like any long absence.
      if (daysOut === 0) {
        walk.daysOut = 0;
      }
      if (walk.daysOut === daysOut) {
        walk.open = Math.max(walk.open, this.stepOf(walk) ?? 7);
      } else {
        walk.shaken = true;
      }
    }
  }

  walkFrom(id, day, ticks) {
    if (this.allows(id)) {
      const {today, daysOut} = this.world;
      const open = Math.max(day, ...ticks);
      const start = shift(today, 1 - day);
      this.walks[id] = {start, daysOut, beganAhead: daysOut > 0, ticks, open};
      this.active = id;
    }
  }

  start(id) {
    this.walkFrom(id, 1, []);
  }

  pickUp(id) {
    const ticks = this.walks[id]?.ticks ?? WEEK;
    const undone = WEEK.find(day => !ticks.includes(day));
    if (undone) {
      this.walkFrom(id, undone, ticks);
    }
  }

  isOpen(id, day) {
    return this.allows(id) && day <= this.walks[id]?.open;
  }

  tick(id, day, done) {
    if (this.isOpen(id, day)) {
      const walk = this.walks[id];
      walk.ticks = WEEK.filter(each =>
        each === day ? done : walk.ticks.includes(each),
      );
    }
  }

  write(id, day, more) {
    const days = (this.words[id] ??= WEEK.map(() => ''));
    days[day - 1] = (days[day - 1] + more).slice(0, 1000);
  }
}
