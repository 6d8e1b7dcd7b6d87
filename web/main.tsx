import './openStorage';
import {createRoot} from 'react-dom/client';
import createApp from '../App';
import {sampleBilling} from '../src/services/billing/sample';
import {commonServices} from '../src/services/common';
import {localReminders} from '../src/services/reminders/local';
import OpenElsewhere from './OpenElsewhere';

const App = createApp({
  ...commonServices(),
  billing: sampleBilling(),
  reminders: localReminders(),
});

const root = createRoot(document.getElementById('root') as HTMLElement);
root.render(<App />);

// Two tabs would each save their own idea of the records, so the older one steps back.
const tabs = new BroadcastChannel('tabs');
tabs.onmessage = () => root.render(<OpenElsewhere />);
tabs.postMessage('opened');
