import {createRoot} from 'react-dom/client';
import createApp from '../App';
import {sampleBilling} from '../src/services/billing/sample';
import {commonServices} from '../src/services/common';
import {localReminders} from '../src/services/reminders/local';

const App = createApp({
  ...commonServices(),
  billing: sampleBilling(),
  reminders: localReminders(),
});

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
