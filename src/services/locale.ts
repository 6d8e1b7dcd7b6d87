// Hermes keeps the zone that it started in, so it is asked of the system each time.
export {
  getTimeZone as zone,
  uses24HourClock as uses24Hours,
} from 'react-native-localize';
