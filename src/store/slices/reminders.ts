import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {PRAYERS} from '../../model/prayers';
import {reminderSchema, type Reminder} from '../../model/records';

export type ReminderChange = Pick<Reminder, 'id'> &
  Partial<Pick<Reminder, 'enabled' | 'time' | 'offsetMin'>>;

const OFF = {
  prayer: null,
  time: null,
  offsetMin: 0,
  enabled: false,
  osNotificationId: null,
};

const initialState: Reminder[] = [
  {...OFF, id: 'morning', kind: 'morning', time: '07:00'},
  {...OFF, id: 'evening', kind: 'evening', time: '21:00'},
  ...PRAYERS.map((prayer): Reminder => ({
    ...OFF,
    id: prayer,
    kind: 'prayer',
    prayer,
  })),
];

export const reminders = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderChanged(state, {payload}: PayloadAction<ReminderChange>) {
      const reminder = state.find(({id}) => id === payload.id);
      if (
        reminder &&
        reminderSchema.safeParse({...reminder, ...payload}).success
      ) {
        Object.assign(reminder, payload);
      }
    },
    remindersScheduled(
      state,
      {payload}: PayloadAction<Partial<Record<Reminder['id'], string | null>>>,
    ) {
      for (const reminder of state) {
        reminder.osNotificationId = payload[reminder.id] ?? null;
      }
    },
  },
});

export const {reminderChanged, remindersScheduled} = reminders.actions;
