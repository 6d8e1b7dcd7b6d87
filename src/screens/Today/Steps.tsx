import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useAppSelector} from '../../hooks/store';
import {selectDayIsDone} from '../../store/selectors/today';
import {space} from '../../theme';
import StorageGate from '../../widgets/storage/StorageGate';
import DhikrStep from './DhikrStep';
import PathStep from './PathStep';

export default function Steps(): ReactElement {
  const {t} = useTranslation();
  const done = useAppSelector(selectDayIsDone);
  return (
    <Card fill="panel" snug>
      <AppText
        variant="panelTitle"
        tone="heading"
        heading={2}
        style={styles.inset}>
        {t('today.steps')}
      </AppText>
      <StorageGate keys={['paths']}>
        <PathStep />
      </StorageGate>
      <DhikrStep />
      {done && (
        <AppText
          variant="small"
          tone="doneText"
          centred
          aria-live="polite"
          testID="today-all-done"
          style={styles.inset}>
          {t('today.allDone')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.sm, paddingVertical: space.xs},
});
