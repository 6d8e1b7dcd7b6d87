import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/store';
import ReminderRow from './ReminderRow';

export default function ReminderList({
  forPrayers = false,
}: {
  forPrayers?: boolean;
}): ReactElement[] {
  return useAppSelector(state => state.reminders)
    .filter(({kind}) => (kind === 'prayer') === forPrayers)
    .map(reminder => <ReminderRow key={reminder.id} reminder={reminder} />);
}
