export {isChecked, methodsAt, printedAsr} from './countries';
export {nextPrayer, type NextPrayer} from './nextPrayer';
export {timesFor} from './timesFor';
