// All but Today and onboarding. Only `screenOnDemand` imports this, so launch never runs it.
export {default as About} from '../screens/About/AboutScreen';
export {default as Licences} from '../screens/About/LicencesScreen';
export {default as CityPicker} from '../screens/CityPicker/CityPickerScreen';
export {default as Dhikr} from '../screens/Dhikr/DhikrScreen';
export {default as Library} from '../screens/Library/LibraryScreen';
export {default as PastDay} from '../screens/PastDays/PastDayScreen';
export {default as PastDays} from '../screens/PastDays/PastDaysScreen';
export {default as PathDetail} from '../screens/PathDetail/PathDetailScreen';
export {default as Paths} from '../screens/Paths/PathsScreen';
export {default as Paywall} from '../screens/Paywall/Paywall';
export {default as Prayer} from '../screens/Prayer/PrayerScreen';
export {default as PrayerOptions} from '../screens/PrayerOptions/PrayerOptionsScreen';
export {default as Reading} from '../screens/Reading/ReadingScreen';
export {default as Reminders} from '../screens/Reminders/RemindersScreen';
export {default as Settings} from '../screens/Settings/SettingsScreen';
