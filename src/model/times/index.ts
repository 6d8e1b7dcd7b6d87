export {nextPrayer, type NextPrayer} from './nextPrayer';
export {
  defaultMethod,
  europeCalendarFit,
  type EuropeCalendarFit,
} from './regions';
export {timesFor} from './timesFor';
