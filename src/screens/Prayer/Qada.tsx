import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import NumberDialog from '../../components/NumberDialog';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Stepper from '../../components/Stepper';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import {useStrings} from '../../i18n/strings';
import {LIMITS, type QadaCount} from '../../model/records';
import {qadaSet} from '../../store/slices/qada';
import {space} from '../../theme';
import StorageGate from '../shared/StorageGate';

export default function Qada(): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const counts = useAppSelector(state => state.qada);
  const [typing, setTyping] = useState<QadaCount | null>(null);
  const [earlier, setEarlier] = useState<QadaCount[]>([]);
  const last = earlier.at(-1);

  function change(before: QadaCount, count: number): void {
    if (count !== before.count) {
      setEarlier([...earlier, before]);
      dispatch(qadaSet({prayer: before.prayer, count}));
    }
  }

  function undo(before: QadaCount): void {
    setEarlier(earlier.slice(0, -1));
    dispatch(qadaSet(before));
  }

  return (
    <Section title={t('qada.title')} note={t('qada.note')}>
      <StorageGate keys={['qada']}>
        {counts.map(each => (
          <Stepper
            key={each.prayer}
            label={t(`prayers.${each.prayer}`)}
            value={each.count}
            shown={formatNumber(each.count)}
            least={0}
            most={LIMITS.qada}
            onChange={count => change(each, count)}
            onType={() => setTyping(each)}
            testID={`qada-${each.prayer}`}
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
