import common from './common.json';
import dhikr from './dhikr.json';
import prayer from './prayer.json';
import reminders from './reminders.json';
import settings from './settings.json';
import today from './today.json';

export default {
  ...common,
  ...dhikr,
  ...prayer,
  ...reminders,
  ...settings,
  ...today,
};
