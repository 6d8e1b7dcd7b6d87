import './openStorage';
import createApp from '../App';
import {sampleBilling} from '../src/services/billing/sample';
import {commonServices} from '../src/services/common';
import {localReminders} from '../src/services/reminders/local';
import OpenElsewhere from './OpenElsewhere';
import {root} from './root';

const App = createApp({
  ...commonServices(),
  billing: sampleBilling(),
  reminders: localReminders(),
});

root.render(<App />);

// A caret left behind in a field would be sought through the hidden screens on every frame.
document.addEventListener('focusin', ({target}) => {
  if ((target as Element).matches('[data-touch]')) {
    getSelection()?.removeAllRanges();
  }
});

// Two tabs would each save their own idea of the records, so the older one steps back.
const tabs = new BroadcastChannel('tabs');
tabs.onmessage = () => root.render(<OpenElsewhere />);
tabs.postMessage('opened');
