import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import {formatDate, formatList} from '../../i18n/format';
import {causeOfGap} from '../../model/prayerNow';
import {selectGaps, selectPrayerDate} from '../../store/selectors/prayer';
import EstimateSwitch from './EstimateSwitch';

/** Explains a time that is missing or soon will be, and offers an estimate for it. */
export default function MissingTimes(): ReactElement | null {
  const {t} = useTranslation();
  const gaps = useAppSelector(selectGaps);
  const today = useAppSelector(selectPrayerDate);
  const causes = gaps.map(({day, names}) => {
    const words = {
      names: formatList(names.map(name => t(`prayers.${name}`))),
      count: names.length,
    };
    return day.date === today
      ? t('missing.today', {...words, why: t(`missing.why.${causeOfGap(day)}`)})
      : t('missing.soon', {
          ...words,
          date: formatDate(day.date),
          why: t(`missing.whySoon.${causeOfGap(day)}`),
        });
  });
  return gaps.length > 0 ? (
    <Notice
      text={[...causes, t('missing.stillDue')].join(' ')}
      testID="prayer-absent">
      <EstimateSwitch />
    </Notice>
  ) : null;
}
