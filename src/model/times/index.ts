export {isChecked, methodsAt, printedAsr} from './countries';
export {timesFor} from './timesFor';
