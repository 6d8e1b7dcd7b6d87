import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Row from '../../components/Row';
import {PATHS} from '../../content';
import {pastSearch} from '../../content/pastSearch';
import {useAppSelector} from '../../hooks/store';
import {useRecords} from '../../hooks/useRecords';
import {hasWords} from '../../model/text';
import type {RecordKey} from '../../store/persistence/keys';
import StorageGate from '../../widgets/storage/StorageGate';
import NotePreview from './NotePreview';
import NothingHere from './NothingHere';

const KEYS = PATHS.map(({id}): RecordKey => `words/${id}`);

/** What was written on the paths' days. It can be reached here when a path is locked. */
export default function WordsList({query}: {query: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const search = pastSearch(query);
  const written = useAppSelector(state => state.words);
  useRecords(KEYS);
  const entries = PATHS.flatMap(path =>
    (written[path.id] ?? []).map((text, i) => ({path, day: i + 1, text})),
  );
  return (
    <List
      showing={query}
      data={entries.filter(
        ({text}) => hasWords(text) && (search?.text(text) ?? true),
      )}
      renderItem={({item: {path, day, text}}) => (
        <Row
          title={t('today.pathDay', {path: path.title, day})}
          onPress={() => navigation.navigate('PathDetail', {id: path.id, day})}
          testID="past-words">
          <NotePreview text={search?.excerpt(text) ?? text} />
        </Row>
      )}
      ListEmptyComponent={
        <StorageGate keys={KEYS}>
          <NothingHere among={search ? 'found' : 'paths'} />
        </StorageGate>
      }
    />
  );
}
