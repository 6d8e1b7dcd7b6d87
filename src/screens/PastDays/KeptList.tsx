import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import LockMark from '../../components/LockMark';
import Row from '../../components/Row';
import {getItem, hasItem} from '../../content';
import {pastSearch} from '../../content/pastSearch';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {useOpenItem} from '../../hooks/useOpenItem';
import {formatDate} from '../../i18n/format';
import StorageGate from '../../widgets/storage/StorageGate';
import NotePreview from './NotePreview';
import NothingHere from './NothingHere';

export default function KeptList({query}: {query: string}): ReactElement {
  const {t} = useTranslation();
  const openItem = useOpenItem();
  const {locked} = useAccess();
  const search = pastSearch(query);
  const all = useAppSelector(state => state.kept);
  return (
    <List
      showing={query}
      data={all.filter(({id}) => hasItem(id) && (search?.item(id) ?? true))}
      renderItem={({item: {id, on}}) => {
        const item = getItem(id);
        return (
          <Row
            title={item.title}
            detail={t('past.keptOn', {
              source: item.source,
              date: formatDate(on, 'dayMonthYear'),
            })}
            end={locked(item) ? <LockMark /> : undefined}
            onPress={() => openItem(item)}
            testID="past-kept">
            {!locked(item) && <NotePreview text={item.meaning} />}
          </Row>
        );
      }}
      ListEmptyComponent={
        <StorageGate keys={['kept']}>
          <NothingHere among={search ? 'found' : 'kept'} />
        </StorageGate>
      }
    />
  );
}
