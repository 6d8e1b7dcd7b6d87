import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Stepper from '../../components/Stepper';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useSitting} from '../../hooks/useSitting';
import {formatNumber} from '../../i18n/format';
import {QADA_PRAYERS} from '../../model/prayers';
import {qadaTotal, undoesLastStep, type QadaChange} from '../../model/qada';
import {LIMITS, type Qada} from '../../model/records';
import {editQada} from '../../store/actions/qada';
import {qadaChanged} from '../../store/slices/qada';
import {space} from '../../theme';
import StorageGate from '../../widgets/storage/StorageGate';
import QadaDialog from './QadaDialog';
import QadaHistory from './QadaHistory';

export default function QadaSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const owed = useAppSelector(state => state.qada);
  const [typing, setTyping] = useState<Qada['counts'][number] | null>(null);
  const [earlier = [], setEarlier] = useSitting<Qada[]>();
  const last = earlier.at(-1);

  function undo(before: Qada): void {
    setEarlier(earlier.slice(0, -1));
    dispatch(qadaChanged(before));
  }

  function change(how: QadaChange): void {
    if (last && undoesLastStep(how, owed, last)) {
      undo(last);
    } else if (dispatch(editQada(how))) {
      setEarlier([...earlier, owed]);
    }
  }

  return (
    <Section title={t('qada.title')} note={t('qada.note')}>
      <StorageGate keys={['qada']}>
        <Stack row gap="sm">
          <Button
            label={t('qada.dayDone')}
            disabled={qadaTotal(owed) === 0}
            onPress={() => change({prayers: QADA_PRAYERS, step: -1})}
            testID="qada-day-done"
            style={styles.dayDone}
          />
          <IconButton
            kind="soft"
            icon="undo"
            label={t('qada.undo')}
            disabled={!last}
            onPress={() => last && undo(last)}
            testID="qada-undo"
          />
        </Stack>
        <QadaHistory />
        {owed.counts.map(({prayer, count}) => (
          <Stepper
            key={prayer}
            label={t(`prayers.${prayer}`)}
            value={count}
            shown={formatNumber(count)}
            least={0}
            most={LIMITS.qada}
            onChange={next =>
              change({prayers: [prayer], step: next > count ? 1 : -1})
            }
            onType={() => setTyping({prayer, count})}
            testID={`qada-${prayer}`}
          />
        ))}
        <Stack row gap="sm" style={styles.total}>
          <AppText variant="label" tone="muted">
            {t('qada.total')}
          </AppText>
          <AppText variant="section" tone="heading" tabular testID="qada-total">
            {formatNumber(qadaTotal(owed))}
          </AppText>
        </Stack>
        <AppText variant="caption" tone="muted">
          {t('qada.witr')}
        </AppText>
      </StorageGate>
      {typing && (
        <QadaDialog
          {...typing}
          onChange={change}
          onClose={() => setTyping(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  dayDone: {flex: 1},
  total: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
