import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Touch from '../../components/Touch';
import {useAppSelector} from '../../hooks/store';
import {TIME_NAMES, type DayTimes} from '../../model/prayers';
import {
  selectClocksDiffer,
  selectEuropeFit,
  selectUsesEuropeCalendar,
} from '../../store/selectors/prayer';
import EuropeCalendarDialog from '../shared/EuropeCalendarDialog';
import {useMethodSummary} from '../shared/useMethodSummary';

/** What someone should know before relying on today's times. */
export default function TimeNotes({day}: {day: DayTimes}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const city = useAppSelector(state => state.profile.place?.name);
  const clocksDiffer = useAppSelector(selectClocksDiffer);
  const fit = useAppSelector(selectEuropeFit);
  const usesEurope = useAppSelector(selectUsesEuropeCalendar);
  const method = useMethodSummary();
  const [asking, setAsking] = useState(false);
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
      <Touch
        onPress={() => navigation.navigate('PrayerOptions')}
        testID="prayer-method"
        style={styles.method}>
        <AppText variant="smallStrong" tone="brand" centred>
          {method}
        </AppText>
        <AppText variant="caption" tone="muted" centred>
          {t('prayer.mosqueMayDiffer')}
        </AppText>
      </Touch>
      {asking && <EuropeCalendarDialog onClose={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({method: {justifyContent: 'center'}});
