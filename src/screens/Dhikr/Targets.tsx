import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import NumberDialog from '../../components/NumberDialog';
import PillGroup from '../../components/PillGroup';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import {TARGET_PRESETS} from '../../model/dhikr';
import {LIMITS} from '../../model/records';
import {chooseTarget} from '../../store/actions/dhikr';

export default function Targets(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.dhikr.target);
  const [typing, setTyping] = useState(false);
  const custom = !TARGET_PRESETS.some(preset => preset === current);
  const other = custom ? formatNumber(current) : t('dhikr.other');
  const choose = (target: number): void => dispatch(chooseTarget(target));
  return (
    <>
      <PillGroup
        label={t('dhikr.target')}
        options={[...TARGET_PRESETS, 'other'] as const}
        chosen={custom ? 'other' : current}
        labelOf={each => (each === 'other' ? other : String(each))}
        onChoose={each => (each === 'other' ? setTyping(true) : choose(each))}
        testID="dhikr-target"
      />
      {typing && (
        <NumberDialog
          title={t('dhikr.ownTarget')}
          value={current}
          least={1}
          most={LIMITS.target}
          onSave={choose}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
