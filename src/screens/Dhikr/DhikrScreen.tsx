import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {isAfterPrayer} from '../../model/afterPrayer';
import {selectUnreadableDhikr} from '../../store/selectors/dhikr';
import {GUTTER, space} from '../../theme';
import TabTitle from '../../widgets/header/TabTitle';
import StorageGate from '../../widgets/storage/StorageGate';
import CountControls from './CountControls';
import Counter from './Counter';
import Forms from './Forms';
import PhraseBar from './PhraseBar';
import Rounds from './Rounds';
import Targets from './Targets';

/** Nothing here scrolls, so a finger that slides still counts. */
export default function DhikrScreen(): ReactElement {
  const {t} = useTranslation();
  const unreadable = useAppSelector(selectUnreadableDhikr, shallowEqual);
  const sequence = useAppSelector(state => isAfterPrayer(state.dhikr.phraseId));
  return (
    <Screen>
      <TabTitle title={t('tabs.Dhikr')}>
        <Rounds />
      </TabTitle>
      <Stack fill gap="sm" style={styles.body}>
        <StorageGate keys={unreadable}>
          <PhraseBar />
          {sequence ? <Forms /> : <Targets />}
          <Counter />
          <CountControls />
        </StorageGate>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: GUTTER, paddingBottom: space.sm},
});
