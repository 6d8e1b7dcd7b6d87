import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {openReminderSettings} from '../../store/actions/reminders';

/** Offers exact alarms while Android withholds them. */
export default function LateNotice(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(state => state.ui.remindersMayBeLate) ? (
    <Notice alert icon="clock" text={t('reminders.mayBeLate')}>
      <Button
        kind="quiet"
        label={t('reminders.allowExact')}
        onPress={() => dispatch(openReminderSettings('exact'))}
        testID="reminders-exact"
      />
    </Notice>
  ) : null;
}
