import {t} from '../../i18n';
import type {DateKey} from '../../model/dates';
import type {TimeName} from '../../model/prayers';

const FRIDAY = 5;

/** Friday's midday prayer has both its names. */
export const timeName = (name: TimeName, date: DateKey): string =>
  t(
    name === 'dhuhr' && new Date(date).getUTCDay() === FRIDAY
      ? 'prayer.friday'
      : `prayers.${name}`,
  );
