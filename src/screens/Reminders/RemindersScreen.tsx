import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import type {Reminder} from '../../model/records';
import {
  selectPause,
  selectRemindedGaps,
  selectTimeSettings,
} from '../../store/selectors/prayer';
import MissingTimes from '../../widgets/prayer/MissingTimes';
import LateNotice from '../../widgets/reminders/LateNotice';
import PausedNotice from '../../widgets/reminders/PausedNotice';
import PauseRow from '../../widgets/reminders/PauseRow';
import ReminderNotices from '../../widgets/reminders/ReminderNotices';
import StorageGate from '../../widgets/storage/StorageGate';
import ReminderRow from './ReminderRow';

export default function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const {reminders: service} = useServices();
  const hasCity = useAppSelector(state => selectTimeSettings(state) !== null);
  const all = useAppSelector(state => state.reminders);
  const hasGap = useAppSelector(selectRemindedGaps).length > 0;
  const pause = useAppSelector(selectPause);
  // Exact alarms are offered under the first reminder switched on, where the user is looking.
  // The offer stays there, or it would move the next switch as that is pressed.
  const [switched, setSwitched] = useState<Reminder['id']>();
  const offerUnder = all.find(({id, enabled}) => enabled && id === switched);

  const rows = (forPrayers: boolean): ReactElement[] =>
    all
      .filter(({prayer}) => !!prayer === forPrayers)
      .map(reminder => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          onSwitch={() => setSwitched((offerUnder ?? reminder).id)}>
          {reminder === offerUnder && <LateNotice />}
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
          {!offerUnder && <LateNotice />}
          {hasGap && <MissingTimes />}
          {pause ? <PausedNotice pause={pause} /> : <PauseRow />}
        </Section>
      </StorageGate>
    </SubPage>
  );
}
