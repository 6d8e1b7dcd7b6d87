import {useState, type ReactElement} from 'react';
import Button from '../../components/Button';
import {useAppSelector} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import {selectCompletions, selectUnfinished} from '../../store/selectors/dhikr';
import RoundsSheet from './RoundsSheet';

/** Opens today's sessions, once there are any. */
export default function Rounds(): ReactElement {
  const t = useStrings();
  const rounds = useAppSelector(state => selectCompletions(state).length);
  const anyUnfinished = useAppSelector(
    state => selectUnfinished(state).length > 0,
  );
  const [open, setOpen] = useState(false);
  return (
    <>
      {(rounds > 0 || anyUnfinished) && (
        <Button
          kind="link"
          icon={rounds > 0 ? 'check' : 'clock'}
          label={rounds > 0 ? t('dhikr.rounds', {rounds}) : t('dhikr.earlier')}
          onPress={() => setOpen(true)}
          testID="dhikr-completions"
        />
      )}
      {open && <RoundsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
