import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import {addDays} from '../../model/dates';
import {selectPrayerDate, selectTimesOn} from '../../store/selectors/prayer';
import MissingTimes from '../../widgets/prayer/MissingTimes';

/** What someone should know before relying on today's times. */
export default function TimeNotes(): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectPrayerDate);
  const day = useAppSelector(state => selectTimesOn(state, today));
  const yesterday = useAppSelector(state =>
    selectTimesOn(state, addDays(today, -1)),
  );
  const estimates = [
    day?.estimated.some(name => !day.filled.includes(name)) &&
      t('prayer.estimateNote'),
    day?.estimated.includes('maghrib') && t('prayer.estimatedMaghrib'),
  ].filter(Boolean);
  return (
    <>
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
