import './openStorage';
import createApp from '../App';
import {sampleBilling} from '../src/services/billing/sample';
import {commonServices} from '../src/services/common';
import {localReminders} from '../src/services/reminders/local';
import OpenElsewhere from './OpenElsewhere';
import {root} from './root';
import './touches';

const App = createApp({
  ...commonServices(),
  billing: sampleBilling(),
  reminders: localReminders(),
});

root.render(<App />);

// Two tabs would each save their own idea of the records, so the older one steps back.
const tabs = new BroadcastChannel('tabs');
tabs.onmessage = () => root.render(<OpenElsewhere />);
tabs.postMessage('opened');
