import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Tick from '../../components/Tick';
import {useAppSelector} from '../../hooks/store';
import {formatNumber, formatTime} from '../../i18n/format';
import {wallClock} from '../../model/zone';
import {selectCompletions} from '../../store/selectors/dhikr';

export default function Completions(): ReactElement | null {
  const {t} = useTranslation();
  const rounds = useAppSelector(state => selectCompletions(state).length);
  const [open, setOpen] = useState(false);
  return rounds > 0 ? (
    <>
      <Button
        kind="link"
        icon="check"
        label={t('dhikr.rounds', {rounds})}
        onPress={() => setOpen(true)}
        testID="dhikr-completions"
      />
      {open && <CompletionList onClose={() => setOpen(false)} />}
    </>
  ) : null;
}

function CompletionList({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const completions = useAppSelector(selectCompletions, shallowEqual);
  const {zone, uses24Hours} = useAppSelector(state => state.clock);
  return (
    <Sheet title={t('dhikr.completedToday')} onClose={onClose}>
      {completions.map(({id, phrase, target, completedAt}) => (
        <Stack key={id} row gap="md" testID="dhikr-completion">
          <Tick checked />
          <Stack fill>
            <AppText variant="label" tone="heading">
              {phrase}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t('dhikr.completion', {
                target: formatNumber(target),
                time: formatTime(
                  wallClock(Date.parse(completedAt ?? ''), zone).minutes,
                  uses24Hours,
                ),
              })}
            </AppText>
          </Stack>
        </Stack>
      ))}
    </Sheet>
  );
}
