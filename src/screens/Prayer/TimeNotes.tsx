import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import {addDays} from '../../model/dates';
import {
  selectClocksDiffer,
  selectPrayerDate,
  selectTimesOn,
} from '../../store/selectors/prayer';
import MissingTimes from '../../widgets/prayer/MissingTimes';

/** What someone should know before relying on today's times. */
export default function TimeNotes(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectPrayerDate);
  const day = useAppSelector(state => selectTimesOn(state, today));
  const yesterday = useAppSelector(state =>
    selectTimesOn(state, addDays(today, -1)),
  );
  const city = useAppSelector(state => state.profile.place?.name);
  const clocksDiffer = useAppSelector(selectClocksDiffer);
  const estimates = [
    day?.estimated.some(name => !day.filled.includes(name)) &&
      t('prayer.estimateNote'),
    day?.estimated.includes('maghrib') && t('prayer.estimatedMaghrib'),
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
      <MissingTimes />
      {estimates.length > 0 && (
        <Notice text={estimates.join(' ')} testID="prayer-estimates" />
      )}
      {(day?.ramadanIsha || yesterday?.ramadanIsha) && (
        <Notice
          icon="isha"
          text={t(day?.ramadanIsha ? 'ramadan.isha' : 'ramadan.ishaBack')}
          testID="prayer-ramadan-isha"
        />
      )}
    </>
  );
}
