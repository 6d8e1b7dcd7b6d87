import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import NumberDialog from '../../components/NumberDialog';
import {QADA_PRAYERS, type QadaPrayer} from '../../model/prayers';
import type {QadaChange} from '../../model/qada';
import {LIMITS} from '../../model/records';

interface Props {
  prayer: QadaPrayer;
  count: number;
  onChange(change: QadaChange): void;
  onClose(): void;
}

export default function QadaDialog({
  prayer,
  count,
  onChange,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [forAll, setForAll] = useState(false);
  return (
    <NumberDialog
      title={t('qada.typeTitle', {prayer: t(`prayers.${prayer}`)})}
      value={count}
      least={0}
      most={LIMITS.qada}
      onSave={typed =>
        onChange({prayers: forAll ? QADA_PRAYERS : [prayer], typed})
      }
      onClose={onClose}>
      <CheckRow
        title={t('qada.forAll')}
        checked={forAll}
        onPress={() => setForAll(!forAll)}
        testID="qada-for-all"
      />
    </NumberDialog>
  );
}
