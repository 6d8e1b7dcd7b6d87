// Importing this unpacks the whole list, so only the lazily loaded city picker does.
export {nearestCity} from './nearest';
export {searchCities} from './search';
export {suggestedCities} from './suggested';
