import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {openReminderSettings} from '../../store/actions/reminders';
import {rebuildAsked} from '../../store/events';
import {selectPause, selectPlace} from '../../store/selectors/prayer';
import PausedNotice from './PausedNotice';

/** Says when reminders will not come, and what to do about it. */
export default function ReminderNotices({
  always,
}: {
  /** For the Reminders page, which has its own places for the city and the pause. */
  always?: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const refused = useAppSelector(state => state.ui.remindersRefused);
  const failed = useAppSelector(state => state.ui.remindersFailed);
  const anyOn = useAppSelector(state =>
    state.reminders.some(({enabled}) => enabled),
  );
  const prayerOn = useAppSelector(state =>
    state.reminders.some(({enabled, prayer}) => enabled && prayer),
  );
  const hasCity = useAppSelector(state => selectPlace(state) !== null);
  const pause = useAppSelector(selectPause);
  return anyOn || always ? (
    <>
      {refused && (
        <Notice
          alert
          icon="bell"
          text={t('reminders.refusedNote')}
          testID="reminders-refused">
          <Button
            kind="quiet"
            label={t('reminders.openSystem')}
            onPress={() => dispatch(openReminderSettings('allowed'))}
          />
        </Notice>
      )}
      {failed && (
        <Notice
          alert
          icon="bell"
          text={t('reminders.failed')}
          testID="reminders-failed">
          <Button
            kind="quiet"
            label={t('common.retry')}
            onPress={() => dispatch(rebuildAsked())}
          />
        </Notice>
      )}
      {prayerOn && !always && (
        <>
          {!hasCity && <Notice icon="bell" text={t('reminders.needCity')} />}
          {pause && <PausedNotice pause={pause} />}
        </>
      )}
    </>
  ) : null;
}
