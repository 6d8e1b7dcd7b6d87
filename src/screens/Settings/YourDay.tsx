import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useAppSelector} from '../../hooks/store';
import {formatList} from '../../i18n/format';
import {selectChoices, selectRemindedGaps} from '../../store/selectors/prayer';
import {useMethodSummary} from '../../widgets/prayer/useMethodSummary';
import LateNotice from '../../widgets/reminders/LateNotice';
import ReminderNotices from '../../widgets/reminders/ReminderNotices';

export default function YourDay(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const city = useAppSelector(state => state.profile.place?.name);
  const on = useAppSelector(
    state => state.reminders.filter(({enabled}) => enabled).length,
  );
  const gaps = useAppSelector(selectRemindedGaps);
  const {estimateMissing} = useAppSelector(selectChoices);
  return (
    <Section title={t('settings.yourDay')}>
      <Row
        icon="bell"
        title={t('reminders.title')}
        detail={
          on > 0 ? t('settings.remindersOn', {on}) : t('settings.remindersOff')
        }
        onPress={() => navigation.navigate('Reminders')}
        testID="settings-reminders"
      />
      <ReminderNotices />
      <LateNotice />
      {gaps.length > 0 && !estimateMissing && (
        <Notice
          icon="bell"
          text={t('reminders.gap', {
            names: formatList(gaps.map(name => t(`prayers.${name}`))),
          })}
          testID="reminders-gap"
        />
      )}
      <Row
        icon="pin"
        title={t('settings.city')}
        detail={city ?? t('settings.noCity')}
        onPress={() => navigation.navigate('CityPicker', {showTimes: true})}
        testID="settings-city"
      />
      <Row
        icon="dhuhr"
        title={t('options.title')}
        detail={useMethodSummary()}
        onPress={() => navigation.navigate('PrayerOptions')}
        testID="settings-method"
      />
      <Row
        icon="reset"
        title={t('settings.redo')}
        detail={t('settings.redoDetail')}
        onPress={() => navigation.navigate('Questions')}
        testID="settings-redo"
      />
    </Section>
  );
}
