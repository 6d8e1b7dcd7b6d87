import type {ReactElement} from 'react';
import Later from '../../components/Later';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useStrings} from '../../i18n/strings';
import {PRAYERS} from '../../model/prayers';
import Adjustment from './Adjustment';
import HijriShift from './HijriShift';
import MethodChoice from './MethodChoice';

export default function PrayerOptionsScreen(): ReactElement {
  const t = useStrings();
  return (
    <SubPage title={t('options.title')}>
      <MethodChoice />
      <Section title={t('options.minutes')} note={t('options.minutesNote')}>
        {PRAYERS.map(prayer => (
          <Adjustment key={prayer} prayer={prayer} />
        ))}
      </Section>
      <Later>
        <HijriShift />
      </Later>
    </SubPage>
  );
}
