import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import List from '../../components/List';
import PillGroup from '../../components/PillGroup';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import {searchShelf, type Shelf} from '../../content/library';
import {useAccess} from '../../hooks/useAccess';
import {useOpenItem} from '../../hooks/useOpenItem';
import {hasWords} from '../../model/text';
import {GUTTER, space} from '../../theme';
import TabTitle from '../../widgets/header/TabTitle';
import LibraryRow from './LibraryRow';

const SHELVES: Shelf[] = ['story', 'concept'];

export default function LibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const {locked} = useAccess();
  const open = useOpenItem();
  const [shelf, setShelf] = useState<Shelf>('story');
  const [query, setQuery] = useState('');
  const items = searchShelf(shelf, query, locked);
  const other = shelf === 'story' ? 'concept' : 'story';
  const elsewhere = hasWords(query)
    ? searchShelf(other, query, locked).length
    : 0;
  const toOther =
    elsewhere > 0 ? (
      // Keyed, so that a double tap does not take the way back as well.
      <Button
        key={other}
        kind={items.length > 0 ? 'link' : 'quiet'}
        label={t(`library.elsewhere.${other}`, {count: elsewhere})}
        onPress={() => setShelf(other)}
        testID="library-elsewhere"
      />
    ) : undefined;
  return (
    <Screen>
      <TabTitle title={t('tabs.Library')} />
      <Stack gap="md" style={styles.controls}>
        <PillGroup
          label={t('tabs.Library')}
          options={SHELVES}
          chosen={shelf}
          labelOf={each => t(`library.${each}`)}
          onChoose={setShelf}
          testID="library"
        />
        <Field
          search
          label={t('library.search')}
          value={query}
          onChangeText={setQuery}
          testID="library-search"
        />
      </Stack>
      <List
        showing={`${shelf} ${query}`}
        data={items}
        // Keyed by place, so that a keystroke rewrites rows instead of mounting them.
        keyExtractor={(_, place) => String(place)}
        renderItem={({item}) => (
          <LibraryRow item={item} locked={locked(item)} onOpen={open} />
        )}
        ListHeaderComponent={items.length > 0 ? toOther : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t(`library.noMatchIn.${shelf}`)}
            text={t(toOther ? `library.lookIn.${other}` : 'library.noMatch')}>
            {toOther}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingVertical: space.sm},
});
