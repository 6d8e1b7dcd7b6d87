import {MINUTE} from './dates';

export const AFTER_PRAYER = 'After prayer';
const FIRST = 'Subhānallāh';
const CHANGES_AT = {
  'after-prayer-closing': [33, 66, 99],
  'after-prayer-34': [33, 66],
};

const round = (phrase, target) => ({
  phrase,
  target,
  count: 0,
  completedOn: null,
});

export class Dhikr {
  session = round(FIRST, 33);
  form = 'after-prayer-closing';
  paused = [];
  targets = {};
  own = [];
  /** By date, each session as it stood when it left the counter finished. */
  filed = {};

  constructor(world) {
    this.world = world;
  }

  finishedOn(date) {
    const {session} = this;
    const rounds = new Map(this.filed[date]);
    if (session.completedOn === date) {
      rounds.delete(session);
      rounds.set(session, {...session});
    }
    return rounds;
  }

  file() {
    const {completedOn} = this.session;
    if (completedOn) {
      this.filed[completedOn] = this.finishedOn(completedOn);
    }
  }

  take(next) {
    const {session} = this;
    this.file();
    if (session.count > 0 && !session.completedOn) {
      this.paused.unshift(session);
    }
    this.paused = this.paused.filter(each => each !== next);
    this.targets[session.phrase] = session.target;
    this.session = next;
  }

  followClock() {
    const {now, today} = this.world;
    const {phrase, completedOn, lastTap} = this.session;
    const rest = Math.abs(now - lastTap) / MINUTE;
    const underAFinger = rest < 2 && completedOn < today;
    const nextPrayer = phrase === AFTER_PRAYER && rest >= 10;
    if (completedOn && (completedOn === today ? nextPrayer : !underAFinger)) {
      this.reset();
    }
  }

  /** Gives the haptic that is due. */
  tap() {
    const {world} = this;
    if (this.session.count === 0 && !this.session.completedOn) {
      this.reset();
    }
    const {session} = this;
    session.lastTap = world.now;
    if (++session.count >= session.target && !session.completedOn) {
      session.completedOn = world.today;
      world.day(world.today).dhikrDone = true;
      return 'strong';
    }
    const changes =
      session.phrase === AFTER_PRAYER ? CHANGES_AT[this.form] : [];
    return changes.includes(session.count) ? 'change' : 'light';
  }

  undo() {
    this.session.count = Math.max(0, this.session.count - 1);
  }

  reset() {
    this.file();
    this.session = round(this.session.phrase, this.session.target);
  }

  pick(phrase) {
    if (phrase !== this.session.phrase) {
      const usual = phrase === AFTER_PRAYER ? 100 : 33;
      this.take(
        this.paused.find(each => each.phrase === phrase) ??
          round(phrase, this.targets[phrase] ?? usual),
      );
    } else if (this.session.completedOn) {
      this.reset();
    }
  }

  pickForm(form) {
    this.form = form;
    this.pick(AFTER_PRAYER);
  }

  type(phrase) {
    if (!this.own.includes(phrase)) {
      this.own.unshift(phrase);
    }
    this.pick(phrase);
  }

  aimAt(target) {
    const {session} = this;
    const {phrase, count} = session;
    if (phrase === AFTER_PRAYER || target === session.target) {
      return;
    }
    const waiting = this.paused.find(
      each => each.phrase === phrase && each.target === target,
    );
    if (count === 0 || target <= count || (waiting && session.completedOn)) {
      const credited = this.finishedOn(this.world.today).get(session);
      this.take(waiting ?? round(phrase, target));
      if (credited?.count === count) {
        this.paused = this.paused.filter(each => each !== session);
      }
    } else {
      this.file();
      Object.assign(session, {target, completedOn: null});
    }
  }

  correct(from, to) {
    this.own = this.own.map(each => (each === from ? to : each));
    this.targets[to] = this.targets[from];
    delete this.targets[from];
    for (const session of [this.session, ...this.paused]) {
      session.phrase = session.phrase === from ? to : session.phrase;
    }
  }

  remove(phrase) {
    if (this.session.phrase === phrase) {
      this.pick(FIRST);
    }
    this.own = this.own.filter(each => each !== phrase);
    this.paused = this.paused.filter(each => each.phrase !== phrase);
    delete this.targets[phrase];
  }
}
