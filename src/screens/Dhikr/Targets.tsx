import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import NumberDialog from '../../components/NumberDialog';
import Pill from '../../components/Pill';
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
  const choose = (target: number): void => dispatch(chooseTarget(target));
  return (
    <>
      <PillGroup label={t('dhikr.target')}>
        {TARGET_PRESETS.map(target => (
          <Pill
            key={target}
            stretch
            label={String(target)}
            chosen={target === current}
            onPress={() => choose(target)}
            testID={`dhikr-target-${target}`}
          />
        ))}
        <Pill
          stretch
          label={custom ? formatNumber(current) : t('dhikr.other')}
          chosen={custom}
          onPress={() => setTyping(true)}
          testID="dhikr-target-other"
        />
      </PillGroup>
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
