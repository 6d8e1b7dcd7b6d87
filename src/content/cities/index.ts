// Importing this brings the whole list into memory, so only the lazily loaded city picker does.
export {suggestedCities} from './list';
export {nearestCity} from './nearest';
export {searchCities} from './search';
