import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import type {Reminder} from '../../model/records';
import {openReminderSettings} from '../../store/actions/reminders';
import {selectPause, selectTimeSettings} from '../../store/selectors/prayer';
import MissingTimes from '../../widgets/prayer/MissingTimes';
import PausedNotice from '../../widgets/reminders/PausedNotice';
import PauseRow from '../../widgets/reminders/PauseRow';
import ReminderNotices from '../../widgets/reminders/ReminderNotices';
import StorageGate from '../../widgets/storage/StorageGate';
import ReminderRow from './ReminderRow';

export default function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {reminders: service} = useServices();
  const hasCity = useAppSelector(state => selectTimeSettings(state) !== null);
  const all = useAppSelector(state => state.reminders);
  const mayBeLate = useAppSelector(state => state.ui.remindersMayBeLate);
  const pause = useAppSelector(selectPause);
  const [switched, setSwitched] = useState<Reminder['id']>();
  const on = all.filter(({enabled}) => enabled);
  // Exact alarms are offered under the reminder that was just switched on, where the user is looking.
  const offerUnder = mayBeLate && (on.find(({id}) => id === switched) ?? on[0]);

  const rows = (forPrayers: boolean): ReactElement[] =>
    all
      .filter(({prayer}) => !!prayer === forPrayers)
      .map(reminder => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          onSwitch={() => setSwitched(reminder.id)}>
          {reminder === offerUnder && (
            <Notice alert icon="clock" text={t('reminders.mayBeLate')}>
              <Button
                kind="quiet"
                label={t('reminders.allowExact')}
                onPress={() => dispatch(openReminderSettings('exact'))}
                testID="reminders-exact"
              />
            </Notice>
          )}
        </ReminderRow>
      ));

  return (
    <SubPage title={t('reminders.title')}>
      {!service.delivers && <Notice text={t('reminders.preview')} />}
      <ReminderNotices always />
      <StorageGate keys={['reminders']}>
        <Section title={t('reminders.daily')}>{rows(false)}</Section>
        <Section
          title={t('reminders.prayers')}
          note={t(hasCity ? 'reminders.weekAhead' : 'reminders.needCity')}>
          {rows(true)}
          {on.some(({prayer}) => prayer) && <MissingTimes />}
          {pause ? <PausedNotice pause={pause} /> : <PauseRow />}
        </Section>
      </StorageGate>
    </SubPage>
  );
}
