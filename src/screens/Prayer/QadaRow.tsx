import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Stepper from '../../components/Stepper';
import {formatNumber} from '../../i18n/format';
import {LIMITS, type QadaCount} from '../../model/records';

interface Props {
  owed: QadaCount;
  onChange(before: QadaCount, count: number): void;
  onType(owed: QadaCount): void;
}

function QadaRow({owed, onChange, onType}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Stepper
      label={t(`prayers.${owed.prayer}`)}
      value={owed.count}
      shown={formatNumber(owed.count)}
      least={0}
      most={LIMITS.qada}
      onChange={count => onChange(owed, count)}
      onType={() => onType(owed)}
      testID={`qada-${owed.prayer}`}
    />
  );
}

export default memo(QadaRow);
