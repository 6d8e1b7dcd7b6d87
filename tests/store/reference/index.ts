// The rules again, as plainly as they can be put. It shares no code with the app and never restarts.
import {dateIn} from './dates';
import {Dhikr} from './Dhikr';
import {Paths} from './Paths';
import {Prayer} from './Prayer';

const LIMITS = {eveningAnswer: 1000, gratitude: 500};

export class Reference {
  paidUntil = 0;
  /** How far the phone's clock is out, which the app cannot know. */
  daysOut = 0;

  constructor(now, zone) {
    Object.assign(this, {now, zone});
    this.erase();
  }

  get premium() {
    return this.now < this.paidUntil;
  }

  erase() {
    this.theme = 'system';
    this.reminders = new Set();
    this.days = {};
    this.kept = [];
    this.dhikr = new Dhikr(this);
    this.paths = new Paths(this);
    this.prayer = new Prayer(this);
    this.move(this.now, this.zone);
  }

  move(now, zone) {
    Object.assign(this, {now, zone, today: dateIn(now, zone)});
    this.day(this.today);
    this.dhikr.followClock();
    this.paths.followClock();
  }

  day(date) {
    return (this.days[date] ??= {
      eveningQuestion: null,
      eveningAnswer: null,
      gratitude: null,
      dhikrDone: false,
    });
  }

  /** `edit` takes the note as it stands. With no question, it is the gratitude. */
  write(date, edit, question) {
    const day = this.day(date);
    const field = question ? 'eveningAnswer' : 'gratitude';
    day[field] = edit(day[field] ?? '').slice(0, LIMITS[field]);
    day.eveningQuestion ??= question ?? null;
  }

  /** Today's question gives way unless it is answered. Last night's, if its card is still up, stays. */
  turnToNewPath(lastNight) {
    const today = this.day(this.today);
    today.eveningQuestion = today.eveningAnswer && today.eveningQuestion;
    if (lastNight) {
      this.day(lastNight.date).eveningQuestion = lastNight.question;
    }
  }

  toggleKept(id) {
    const others = this.kept.filter(each => each.id !== id);
    this.kept =
      others.length < this.kept.length
        ? others
        : [{id, on: this.today}, ...others];
  }

  buyMonth() {
    const end = new Date(this.now);
    const day = end.getUTCDate();
    end.setUTCMonth(end.getUTCMonth() + 1);
    this.paidUntil =
      end.getUTCDate() === day ? end.getTime() : end.setUTCDate(0);
  }
}
