import {AppRegistry} from 'react-native';
import createApp from './App';
import {name} from './app.json';
import {phoneServices} from './src/services/phone';

// One store serves the process, even where Android makes the activity again.
let App;
AppRegistry.registerComponent(name, () => (App ??= createApp(phoneServices())));
