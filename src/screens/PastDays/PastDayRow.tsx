import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {openingOf} from '../../model/text';
import {selectUnreadable} from '../../store/selectors/records';

const PREVIEW_LENGTH = 70;

function PastDayRow({date}: {date: DateKey}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const log = useAppSelector(state => state.logs[date]);
  const unreadable = useAppSelector(
    state => selectUnreadable(state, [`logs/${date}`]).length > 0,
  );
  const note = log?.gratitude ?? log?.eveningAnswer;
  const summary = note
    ? t('past.quoted', {note: openingOf(note, PREVIEW_LENGTH)})
    : findItem(log?.verseId ?? '')?.title;
  return (
    <Row
      title={formatDate(date)}
      detail={unreadable ? t('past.unreadable') : (summary ?? '…')}
      onPress={() => navigation.navigate('PastDay', {date})}
      testID="past-day"
    />
  );
}

export default memo(PastDayRow);
