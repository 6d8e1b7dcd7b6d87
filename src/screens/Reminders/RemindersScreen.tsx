import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import type {ReminderAccess} from '../../services/types';
import {selectTimeSettings} from '../../store/selectors/prayer';
import StorageGate from '../../widgets/storage/StorageGate';
import ReminderList from './ReminderList';

export default function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const {reminders: service} = useServices();
  const hasCity = useAppSelector(state => selectTimeSettings(state) !== null);
  const {remindersRefused, remindersMayBeLate, remindersFailed} =
    useAppSelector(state => state.ui);

  const systemNotice = (
    text: string,
    page: keyof ReminderAccess,
  ): ReactElement => (
    <Notice alert icon="bell" text={text}>
      <Button
        kind="quiet"
        label={t('reminders.openSystem')}
        onPress={() => service.openSettings(page).catch(() => {})}
      />
    </Notice>
  );

  return (
    <SubPage title={t('reminders.title')}>
      {!service.delivers && <Notice text={t('reminders.preview')} />}
      {remindersRefused && systemNotice(t('reminders.refusedNote'), 'allowed')}
      {remindersMayBeLate && systemNotice(t('reminders.mayBeLate'), 'exact')}
      {remindersFailed && <Notice alert text={t('reminders.failed')} />}
      <StorageGate keys={['reminders']}>
        <Section title={t('reminders.daily')}>
          <ReminderList />
        </Section>
        <Section
          title={t('reminders.prayers')}
          note={t(hasCity ? 'reminders.weekAhead' : 'reminders.needCity')}>
          <ReminderList forPrayers />
        </Section>
      </StorageGate>
    </SubPage>
  );
}
