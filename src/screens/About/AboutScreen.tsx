import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Paragraphs from '../../components/Paragraphs';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useAppDispatch} from '../../hooks/store';
import {followLink} from '../../store/actions/links';
import FatwaNotice from '../../widgets/legal/FatwaNotice';
import LegalLinks from '../../widgets/legal/LegalLinks';

const CREDITS = {
  tanzil: 'https://tanzil.net',
  geonames: 'https://www.geonames.org',
} as const;

export default function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <SubPage title={t('about.title')}>
      <FatwaNotice />
      <Section title={t('about.textsTitle')}>
        <Paragraphs text={t('about.texts')} />
      </Section>
      <Section title={t('settings.privacy')}>
        <Paragraphs text={t('about.privacy')} />
        <LegalLinks />
      </Section>
      <Section title={t('about.credits')}>
        {(['tanzil', 'geonames'] as const).map(name => (
          <Row
            key={name}
            role="link"
            title={t(`about.${name}`)}
            detail={CREDITS[name].replace('https://', '')}
            onPress={() => dispatch(followLink(CREDITS[name]))}
          />
        ))}
        <Row
          title={t('about.licences')}
          detail={t('about.licencesDetail')}
          onPress={() => navigation.navigate('Licences')}
          testID="about-licences"
        />
      </Section>
    </SubPage>
  );
}
