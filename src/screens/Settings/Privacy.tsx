import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {switchUsage} from '../../store/actions/usage';

export default function Privacy(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {analytics} = useServices();
  const shareUsage = useAppSelector(state => state.profile.shareUsage);
  return (
    <Section title={t('settings.privacy')}>
      <SwitchRow
        title={t('settings.usage')}
        detail={t(
          analytics.sends ? 'settings.usageSent' : 'settings.usageKept',
        )}
        on={shareUsage}
        onSwitch={share => dispatch(switchUsage(share))}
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
  );
}
