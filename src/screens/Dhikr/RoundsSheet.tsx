import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import Eyebrow from '../../components/Eyebrow';
import IconButton from '../../components/IconButton';
import Question from '../../components/Question';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import type {DhikrSession} from '../../model/records';
import {resumeSession} from '../../store/actions/dhikr';
import {selectCompletions} from '../../store/selectors/dhikr';
import {pausedDiscarded} from '../../store/slices/dhikr';
import RoundRow from '../../widgets/dhikr/RoundRow';

function PausedRow({
  session,
  onResume,
}: {
  session: DhikrSession;
  onResume(): void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const numbers = {
    counted: formatNumber(session.count),
    target: formatNumber(session.target),
  };
  return (
    <>
      <Stack row gap="sm">
        <Stack fill>
          <Row
            title={session.phrase}
            detail={t('dhikr.resume', numbers)}
            onPress={onResume}
            testID="dhikr-unfinished"
          />
        </Stack>
        <IconButton
          icon="close"
          label={t('dhikr.discardThis', numbers)}
          onPress={() => setAsking(true)}
          testID="dhikr-discard"
        />
      </Stack>
      {asking && (
        <Question
          text={t('dhikr.discardText', numbers)}
          confirm={t('dhikr.discard')}
          onConfirm={() => dispatch(pausedDiscarded(session.id))}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export default function RoundsSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const completions = useAppSelector(selectCompletions, shallowEqual);
  const waiting = useAppSelector(state => state.paused);
  return (
    <Sheet title={t('dhikr.yours')} onClose={onClose}>
      {waiting.length > 0 && <Eyebrow label={t('dhikr.waiting')} />}
      {waiting.map(session => (
        <PausedRow
          key={session.id}
          session={session}
          onResume={() => {
            dispatch(resumeSession(session.id));
            onClose();
          }}
        />
      ))}
      {completions.length > 0 && <Eyebrow label={t('dhikr.doneToday')} />}
      {completions.map(round => (
        <RoundRow key={round.id} round={round} />
      ))}
    </Sheet>
  );
}
