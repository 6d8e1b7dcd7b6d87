// The rules again, as plainly as they can be put. It shares no code with the app and never restarts.
const DAY = 86_400_000;
const calendars = {};

export const dateIn = (instant, timeZone) =>
  (calendars[timeZone] ??= new Intl.DateTimeFormat('sv', {timeZone})).format(
    instant,
  );

export const shift = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export class Reference {
  paidUntil = 0;

  constructor(now, zone, firstPhrase) {
    Object.assign(this, {now, zone, firstPhrase});
    this.erase();
  }

  get today() {
    return dateIn(this.now, this.zone);
  }

  get cityDate() {
    return dateIn(this.now, this.cityZone ?? this.zone);
  }

  get premium() {
    return this.now < this.paidUntil;
  }

  erase() {
    this.cityZone = null;
    this.theme = 'system';
    this.active = null;
    this.paths = {};
    this.qada = {fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0, witr: 0};
    this.session = {
      phrase: this.firstPhrase,
      target: 33,
      count: 0,
      completedOn: null,
    };
    this.reminders = new Set();
    this.days = {};
    this.marks = {};
    this.filed = {};
    this.move(this.now, this.zone);
  }

  move(now, zone) {
    Object.assign(this, {now, zone});
    this.days[this.today] ??= {
      eveningAnswer: null,
      gratitude: null,
      dhikrDone: false,
    };
    if (this.session.completedOn && this.session.completedOn < this.today) {
      this.reset();
    }
  }

  write(field, text, limit) {
    const day = this.days[this.today];
    day[field] = ((day[field] ?? '') + text).slice(0, limit) || null;
  }

  tap() {
    const {session} = this;
    if (++session.count >= session.target && !session.completedOn) {
      session.completedOn = this.today;
      this.days[this.today].dhikrDone = true;
    }
  }

  undo() {
    this.session.count = Math.max(0, this.session.count - 1);
  }

  reset(choice = {}) {
    const {session} = this;
    if (session.count > 0 || session.completedOn) {
      (this.filed[session.completedOn ?? this.today] ??= []).push(session);
    }
    this.session = {...session, ...choice, count: 0, completedOn: null};
  }

  choose(field, value) {
    if (this.session[field] !== value) {
      this.reset({[field]: value});
    }
  }

  mark(date, prayer, done) {
    if (date <= this.cityDate && date >= shift(this.cityDate, -6)) {
      (this.marks[date] ??= {})[prayer] = done;
    }
  }

  owe(prayer, count) {
    if (count >= 0 && count <= 99_999) {
      this.qada[prayer] = count;
    }
  }

  allows(path) {
    return path === 'inner-peace' || this.premium;
  }

  start(path) {
    if (this.allows(path)) {
      this.paths[path] = {startDate: this.today, completedDays: []};
      this.active = path;
    }
  }

  resume(path) {
    if (this.allows(path) && this.paths[path]) {
      this.active = path;
    }
  }

  tick(path, day, done) {
    const progress = this.allows(path) && this.paths[path];
    if (progress) {
      const open =
        day === 1 || shift(progress.startDate, day - 1) <= this.today;
      progress.completedDays = [1, 2, 3, 4, 5, 6, 7].filter(each => {
        const was = progress.completedDays.includes(each);
        return each === day ? done && (open || was) : was;
      });
    }
  }

  get stepDone() {
    const progress = this.paths[this.active];
    const elapsed =
      progress &&
      (Date.parse(this.today) - Date.parse(progress.startDate)) / DAY;
    return (
      !!progress && progress.completedDays.includes(Math.max(0, elapsed) + 1)
    );
  }

  buyMonth() {
    const end = new Date(this.now);
    const day = end.getUTCDate();
    end.setUTCMonth(end.getUTCMonth() + 1);
    this.paidUntil =
      end.getUTCDate() === day ? end.getTime() : end.setUTCDate(0);
  }
}
