import {PRAYERS} from '../../src/model/prayers';
import {switchReminder} from '../../src/store/actions/reminders';
import {reminderChanged} from '../../src/store/slices/reminders';
import {CITIES} from '../support/records';
import {launch, phoneWith} from './support';

export const ALL = ['morning', 'evening', ...PRAYERS];

export const waiting = ({phone}) =>
  [...phone.reminders.scheduled.values()].sort((a, b) => a.fireAt - b.fireAt);

export const instants = app => waiting(app).map(({fireAt}) => fireAt);

/** The app with these reminders on, and maghrib's ten minutes early. Berlin and New York are on mwl. */
export async function reminding(ids, {city = CITIES.berlin, ...options} = {}) {
  const app = await launch(
    phoneWith({profile: {city, methods: {DE: 'mwl', US: 'mwl'}}, ...options}),
  );
  await app.act(
    reminderChanged({id: 'maghrib', offsetMin: 10}),
    ...ids.map(id => switchReminder(id, true)),
  );
  return app;
}
