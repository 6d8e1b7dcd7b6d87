import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import type {DateKey} from '../../model/dates';
import {TIME_NAMES} from '../../model/prayers';
import {
  selectClocksDiffer,
  selectEuropeFit,
  selectTimesOn,
  selectUsesEuropeCalendar,
} from '../../store/selectors/prayer';
import EuropeCalendarDialog from '../../widgets/prayer/EuropeCalendarDialog';

/** What someone should know before relying on today's times. */
export default function TimeNotes({
  date,
}: {
  date: DateKey;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const day = useAppSelector(state => selectTimesOn(state, date));
  const city = useAppSelector(state => state.profile.place?.name);
  const clocksDiffer = useAppSelector(selectClocksDiffer);
  const fit = useAppSelector(selectEuropeFit);
  const usesEurope = useAppSelector(selectUsesEuropeCalendar);
  const [asking, setAsking] = useState(false);
  if (!day) {
    return null;
  }
  const absent = TIME_NAMES.filter(name => day.times[name] === null).map(name =>
    t(`prayers.${name}`),
  );
  const estimates = [
    day.estimated.length > 0 && t('prayer.estimateNote'),
    day.estimated.includes('maghrib') && t('prayer.estimatedMaghrib'),
    usesEurope && fit === 'unchecked' && t('europe.unchecked'),
  ].filter(Boolean);
  return (
    <>
      {clocksDiffer && (
        <Notice
          icon="clock"
          text={t('prayer.otherClock', {city})}
          testID="prayer-other-clock">
          <Button
            kind="quiet"
            label={t('prayer.changeCity')}
            onPress={() => navigation.navigate('CityPicker')}
          />
        </Notice>
      )}
      {absent.length > 0 && (
        <Notice
          text={t('prayer.absentNote', {names: absent.join(', ')})}
          testID="prayer-absent">
          {fit !== 'none' && !usesEurope && (
            <Button
              kind="quiet"
              label={t('prayer.useEstimate')}
              onPress={() => setAsking(true)}
            />
          )}
        </Notice>
      )}
      {estimates.length > 0 && (
        <Notice text={estimates.join(' ')} testID="prayer-estimates" />
      )}
      {asking && <EuropeCalendarDialog onClose={() => setAsking(false)} />}
    </>
  );
}
