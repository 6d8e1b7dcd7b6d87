import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import {findItem} from '../../content';
import {pastSearch, type SearchedDay} from '../../content/pastSearch';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {hasWords} from '../../model/text';
import {selectUnreadable} from '../../store/selectors/records';
import NotePreview from './NotePreview';

interface Props {
  date: DateKey;
  /** Its log and the query, where a search found it. */
  found?: SearchedDay;
  query?: string;
}

export default function PastDayRow({
  date,
  found,
  query = '',
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const log = useAppSelector(state => state.logs[date]) ?? found;
  const unreadable = useAppSelector(
    state => selectUnreadable(state, [`logs/${date}`]).length > 0,
  );
  const notes = [log?.gratitude, log?.eveningAnswer].filter(hasWords);
  const search = pastSearch(query);
  const note =
    notes.flatMap(each => search?.excerpt(each) ?? [])[0] ?? notes[0];
  const titles = [log?.verseId, log?.duaId]
    .flatMap(id => findItem(id ?? '') ?? [])
    .map(({title, source, quran}) =>
      quran
        ? t('past.passage', {title, reference: source.split(' ').at(-1)})
        : title,
    );
  return (
    <Row
      title={formatDate(date, found ? 'full' : 'day')}
      detail={
        unreadable
          ? t('past.unreadable')
          : log
            ? titles.join(' · ')
            : t('past.writeIn')
      }
      onPress={() => navigation.navigate('PastDay', {date})}
      testID="past-day">
      {note ? <NotePreview text={note} /> : null}
    </Row>
  );
}
