import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Field from '../../components/Field';
import PageBar from '../../components/PageBar';
import PillGroup from '../../components/PillGroup';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import {GUTTER, space} from '../../theme';
import DayList from './DayList';
import KeptList from './KeptList';
import WordsList from './WordsList';

const SHELVES = ['days', 'kept', 'paths'] as const;

export default function PastDaysScreen(): ReactElement {
  const {t} = useTranslation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('days');
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <PageBar title={t('past.title')} />
      <Stack gap="md" style={styles.controls}>
        <PillGroup
          label={t('past.show')}
          options={SHELVES}
          chosen={shelf}
          labelOf={each => t(`past.shelves.${each}`)}
          onChoose={setShelf}
          testID="past-show"
        />
        <Field
          search
          label={t('past.search')}
          value={query}
          onChangeText={setQuery}
          testID="past-search"
        />
      </Stack>
      {shelf === 'days' && <DayList query={query} />}
      {shelf === 'kept' && <KeptList query={query} />}
      {shelf === 'paths' && <WordsList query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingBottom: space.sm},
});
