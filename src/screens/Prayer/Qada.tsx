import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import NumberDialog from '../../components/NumberDialog';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import {LIMITS, type QadaCount} from '../../model/records';
import {qadaSet} from '../../store/slices/qada';
import {space} from '../../theme';
import StorageGate from '../../widgets/storage/StorageGate';
import QadaRow from './QadaRow';

export default function Qada(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const counts = useAppSelector(state => state.qada);
  const [typing, setTyping] = useState<QadaCount | null>(null);
  const [earlier, setEarlier] = useState<QadaCount[]>([]);
  const last = earlier.at(-1);

  const change = useCallback(
    (before: QadaCount, count: number): void => {
      if (count !== before.count) {
        setEarlier(list => [...list, before]);
        dispatch(qadaSet({prayer: before.prayer, count}));
      }
    },
    [dispatch],
  );

  function undo(before: QadaCount): void {
    setEarlier(earlier.slice(0, -1));
    dispatch(qadaSet(before));
  }

  return (
    <Section title={t('qada.title')} note={t('qada.note')}>
      <StorageGate keys={['qada']}>
        {counts.map(each => (
          <QadaRow
            key={each.prayer}
            owed={each}
            onChange={change}
            onType={setTyping}
          />
        ))}
        <Stack row gap="sm" style={styles.total}>
          <AppText variant="label" tone="muted">
            {t('qada.total')}
          </AppText>
          <AppText variant="section" tone="heading" tabular testID="qada-total">
            {formatNumber(counts.reduce((sum, {count}) => sum + count, 0))}
          </AppText>
        </Stack>
        {last && (
          <Button
            kind="quiet"
            icon="undo"
            label={t('qada.undo', {
              prayer: t(`prayers.${last.prayer}`),
              number: formatNumber(last.count),
            })}
            onPress={() => undo(last)}
            testID="qada-undo"
          />
        )}
      </StorageGate>
      {typing && (
        <NumberDialog
          title={t('qada.typeTitle', {prayer: t(`prayers.${typing.prayer}`)})}
          value={typing.count}
          least={0}
          most={LIMITS.qada}
          onSave={count => change(typing, count)}
          onClose={() => setTyping(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  total: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
