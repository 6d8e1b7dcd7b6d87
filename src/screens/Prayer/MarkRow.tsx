import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {usePrayerTime} from '../../hooks/usePrayerTime';
import type {DateKey} from '../../model/dates';
import {isMarked} from '../../model/marks';
import type {Prayer} from '../../model/prayers';
import {markPrayer} from '../../store/actions/marks';

interface Props {
  date: DateKey;
  prayer: Prayer;
  /** In place of the prayer's name. */
  title?: string;
  testID: string;
}

function MarkRow({date, prayer, title, testID}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const time = usePrayerTime(date, prayer)?.words;
  const done = useAppSelector(state => isMarked(state.marks[date], prayer));
  const name = title ?? t(`prayers.${prayer}`);
  return (
    <CheckRow
      icon={prayer}
      title={name}
      detail={time}
      aria-label={time ? t('prayer.spoken', {prayer: name, time}) : name}
      checked={done}
      onPress={() => dispatch(markPrayer(date, prayer, !done))}
      testID={testID}
    />
  );
}

export default memo(MarkRow);
