import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Later from '../../components/Later';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import SwitchRow from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {useStrings} from '../../i18n/strings';
import {preferencesChanged} from '../../store/slices/profile';
import {UnhurriedTheme} from '../../theme';
import FatwaNotice from '../shared/FatwaNotice';
import {useMethodSummary} from '../shared/useMethodSummary';
import Appearance from './Appearance';
import DeleteAll from './DeleteAll';
import Subscription from './Subscription';

export default function SettingsScreen(): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {analytics} = useServices();
  const city = useAppSelector(state => state.profile.place?.name);
  const shareUsage = useAppSelector(state => state.profile.shareUsage);
  const on = useAppSelector(
    state => state.reminders.filter(({enabled}) => enabled).length,
  );
  return (
    <SubPage title={t('settings.title')}>
      <Appearance />
      <Section title={t('settings.yourDay')}>
        <Row
          icon="bell"
          title={t('reminders.title')}
          detail={
            on > 0
              ? t('settings.remindersOn', {on})
              : t('settings.remindersOff')
          }
          onPress={() => navigation.navigate('Reminders')}
          testID="settings-reminders"
        />
        <Row
          icon="pin"
          title={t('settings.city')}
          detail={city ?? t('settings.noCity')}
          onPress={() => navigation.navigate('CityPicker')}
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
      <Later>
        <Subscription />
        {/* These are all but off screen while someone changes the theme or text size above. */}
        <UnhurriedTheme shown={false}>
          <Section title={t('settings.privacy')} note={t('settings.onDevice')}>
            <SwitchRow
              title={t('settings.usage')}
              detail={t(
                analytics.sends ? 'settings.usageSent' : 'settings.usageKept',
              )}
              on={shareUsage}
              onSwitch={share =>
                dispatch(preferencesChanged({shareUsage: share}))
              }
              testID="settings-usage"
            />
            <Row
              icon="info"
              title={t('about.title')}
              detail={t('about.detail')}
              onPress={() => navigation.navigate('About')}
              testID="settings-about"
            />
          </Section>
          <FatwaNotice />
          <DeleteAll />
        </UnhurriedTheme>
      </Later>
    </SubPage>
  );
}
