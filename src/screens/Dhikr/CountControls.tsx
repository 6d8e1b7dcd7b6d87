import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import {isUntouched} from '../../model/dhikr';
import {resetSession} from '../../store/actions/dhikr';
import {selectRoundKept} from '../../store/selectors/dhikr';
import {tapUndone} from '../../store/slices/dhikr';

function ResetDialog(answers: {
  onConfirm(): void;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const count = useAppSelector(state => state.dhikr.count);
  const kept = useAppSelector(selectRoundKept);
  return (
    <Dialog
      title={t('dhikr.resetTitle')}
      message={t(kept ? 'dhikr.resetFinished' : 'dhikr.resetText', {
        counted: formatNumber(kept?.count ?? count),
      })}
      confirm={t('dhikr.reset')}
      cancel={t('dhikr.keepCounting')}
      {...answers}
    />
  );
}

export default function CountControls(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const atZero = useAppSelector(state => state.dhikr.count === 0);
  const untouched = useAppSelector(state => isUntouched(state.dhikr));
  const dropsCount = useAppSelector(
    ({dhikr: {count, target}}) => count > 0 && count !== target,
  );
  const [asking, setAsking] = useState(false);

  function reset(): void {
    setAsking(false);
    dispatch(resetSession());
  }

  return (
    <Stack row gap="sm">
      <Button
        kind="quiet"
        icon="undo"
        label={t('dhikr.undo')}
        disabled={atZero}
        onPress={() => dispatch(tapUndone())}
        testID="dhikr-undo"
        stretch
      />
      <Button
        kind="quiet"
        icon="reset"
        label={t('dhikr.reset')}
        disabled={untouched}
        onPress={dropsCount ? () => setAsking(true) : reset}
        testID="dhikr-reset"
        stretch
      />
      {asking && (
        <ResetDialog onConfirm={reset} onClose={() => setAsking(false)} />
      )}
    </Stack>
  );
}
