import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {PRAYERS} from '../../model/prayers';
import Adjustment from './Adjustment';
import HijriShift from './HijriShift';
import MethodChoice from './MethodChoice';

export default function PrayerOptionsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SubPage title={t('options.title')}>
      <MethodChoice />
      <Section title={t('options.minutes')} note={t('options.minutesNote')}>
        {PRAYERS.map(prayer => (
          <Adjustment key={prayer} prayer={prayer} />
        ))}
      </Section>
      <HijriShift />
    </SubPage>
  );
}
