import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Pill from '../../components/Pill';
import PillGroup from '../../components/PillGroup';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import {searchShelf, type Shelf} from '../../content/library';
import {useAccess} from '../../hooks/useAccess';
import {useOpenItem} from '../../hooks/useOpenItem';
import {GUTTER, space} from '../../theme';
import TabTitle from '../../widgets/header/TabTitle';
import LibraryRow from './LibraryRow';

const SHELVES: Shelf[] = ['story', 'concept'];
const SCREENFUL = 7;

export default function LibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const {locked} = useAccess();
  const open = useOpenItem();
  const [picked, setPicked] = useState<Shelf | null>(null);
  const shelf = picked ?? SHELVES[0];
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => searchShelf(shelf, query, locked),
    [shelf, query, locked],
  );
  return (
    <Screen>
      <TabTitle title={t('tabs.Library')} />
      <Stack gap="md" style={styles.controls}>
        <PillGroup label={t('tabs.Library')}>
          {SHELVES.map(each => (
            <Pill
              key={each}
              stretch
              label={t(`library.${each}`)}
              chosen={each === shelf}
              onPress={() => setPicked(each)}
              testID={`library-${each}`}
            />
          ))}
        </PillGroup>
        <Field
          search
          label={t('library.search')}
          value={query}
          onChangeText={setQuery}
          testID="library-search"
        />
      </Stack>
      <FlatList
        key={shelf}
        data={items}
        renderItem={({item}) => (
          <LibraryRow item={item} locked={locked(item)} onOpen={open} />
        )}
        // The first shelf mounts in the background, so its whole window is ready when the tab opens.
        initialNumToRender={picked ? SCREENFUL : 2 * SCREENFUL}
        maxToRenderPerBatch={SCREENFUL}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('library.noMatch')}
            text={t(`library.noMatchIn.${shelf}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingVertical: space.sm},
  list: {gap: space.sm, padding: GUTTER, paddingTop: space.sm},
});
