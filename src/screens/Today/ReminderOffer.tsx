import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import {useAppSelector} from '../../hooks/store';
import {DAY} from '../../model/dates';

const OFFERED_FOR = 3 * DAY;

/** Suggests the reminder for the user's time of day, for their first few days only. */
export default function ReminderOffer(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const part = useAppSelector(({profile, reminders, clock}) =>
    Math.abs(clock.now - Date.parse(profile.onboardedAt ?? '')) < OFFERED_FOR &&
    !reminders.some(({enabled}) => enabled)
      ? profile.preferredTime
      : null,
  );
  return (
    part && (
      <Row
        icon="bell"
        title={t(`reminders.offer.${part}`)}
        detail={t('reminders.offer.detail')}
        onPress={() => navigation.navigate('Reminders')}
      />
    )
  );
}
