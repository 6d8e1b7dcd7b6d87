import {AppRegistry} from 'react-native';
import createApp from './App';
import {name} from './app.json';
import {phoneServices} from './src/services/phone';
import {onReminderEvent} from './src/services/reminders/events';

// One store serves the process, even where Android makes the activity again.
let App;
AppRegistry.registerComponent(name, () => (App ??= createApp(phoneServices())));

// Android starts this task for a reminder even when no screen is open. Notifee's own way to
// register it would load the library at every launch.
AppRegistry.registerHeadlessTask(
  'app.notifee.notification-event',
  () => onReminderEvent,
);
