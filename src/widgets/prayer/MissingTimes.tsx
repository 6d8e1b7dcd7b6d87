import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import {formatDate, formatList} from '../../i18n/format';
import {causeOfGap, missingFrom} from '../../model/prayerNow';
import {selectFirstGap, selectPrayerDate} from '../../store/selectors/prayer';
import EstimateSwitch from './EstimateSwitch';

/** Explains a time that is missing or soon will be, and offers an estimate for it. */
export default function MissingTimes(): ReactElement | null {
  const {t} = useTranslation();
  const gap = useAppSelector(selectFirstGap);
  const today = useAppSelector(selectPrayerDate);
  if (!gap) {
    return null;
  }
  const names = formatList(missingFrom(gap).map(name => t(`prayers.${name}`)));
  const cause =
    gap.date === today
      ? t('missing.today', {names, why: t(`missing.why.${causeOfGap(gap)}`)})
      : t('missing.soon', {
          names,
          date: formatDate(gap.date),
          why: t(`missing.whySoon.${causeOfGap(gap)}`),
        });
  return (
    <Notice text={`${cause} ${t('missing.stillDue')}`} testID="prayer-absent">
      <EstimateSwitch />
    </Notice>
  );
}
