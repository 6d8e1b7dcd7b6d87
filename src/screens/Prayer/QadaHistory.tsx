import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {formatDate, formatNumber} from '../../i18n/format';
import {daysBetween} from '../../model/dates';
import {selectToday} from '../../store/selectors/records';

/** Answers "did I log today?". It always has two short lines, so that the steppers below never move. */
export default function QadaHistory(): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const timeAt = useClockTime(useAppSelector(state => state.clock.zone));
  const {changed, madeUp} = useAppSelector(state => state.qada);
  const days = changed && daysBetween(changed.on, today);
  return (
    <Stack accessible aria-live="polite" testID="qada-history">
      <AppText variant="caption" tone="heading">
        {changed
          ? t(
              days === 0
                ? 'qada.changedToday'
                : days === 1
                  ? 'qada.changedYesterday'
                  : 'qada.changedOn',
              {
                time: timeAt(Date.parse(changed.at)),
                date: formatDate(changed.on, 'dayMonthYear'),
              },
            )
          : t('qada.unchanged')}
      </AppText>
      <AppText variant="caption" tone="heading">
        {t('qada.madeUp', {
          today: formatNumber((days === 0 && changed?.madeUp) || 0),
          all: formatNumber(madeUp),
        })}
      </AppText>
    </Stack>
  );
}
