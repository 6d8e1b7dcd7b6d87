import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useAppSelector} from '../../hooks/store';
import {PRAYERS} from '../../model/prayers';
import {
  selectChoices,
  selectGaps,
  selectPlace,
  selectTimeSettings,
} from '../../store/selectors/prayer';
import EstimateSwitch from '../../widgets/prayer/EstimateSwitch';
import HijriShift from '../../widgets/prayer/HijriShift';
import TimesPreview from '../../widgets/prayer/TimesPreview';
import Adjustment from './Adjustment';
import AsrChoice from './AsrChoice';
import MethodChoice from './MethodChoice';

export default function PrayerOptionsScreen(): ReactElement {
  const {t} = useTranslation();
  const place = useAppSelector(selectPlace);
  const method = useAppSelector(selectTimeSettings)?.method;
  const [offerEstimate] = useState(
    useAppSelector(state => selectChoices(state).estimateMissing),
  );
  const hasGap = useAppSelector(state => selectGaps(state).length > 0);
  return (
    <SubPage title={t('options.title')}>
      {place && method ? (
        <TimesPreview place={place} method={method} />
      ) : (
        <Notice text={t('options.noCity')} />
      )}
      <MethodChoice />
      {(offerEstimate || hasGap) && <EstimateSwitch />}
      <AsrChoice />
      {place && (
        <Section
          title={t('options.minutes')}
          note={t('options.minutesNote', {city: place.name})}>
          {PRAYERS.map(prayer => (
            <Adjustment key={prayer} place={place} prayer={prayer} />
          ))}
        </Section>
      )}
      <Section title={t('options.hijri')} note={t('options.hijriNote')}>
        <HijriShift />
      </Section>
    </SubPage>
  );
}
