import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import Field from '../../components/Field';
import LongList from '../../components/LongList';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import {PHRASE_IDS, getItem} from '../../content';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import {LIMITS} from '../../model/records';
import {readPhrase} from '../../model/text';
import {chooseDhikr} from '../../store/actions/dhikr';

interface Props {
  /** Held by the caller, so that closing the sheet loses nothing. */
  typed: string;
  onType(text: string): void;
  onClose(): void;
}

export default function PhraseSheet({
  typed,
  onType,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.dhikr);
  const recent = useAppSelector(state => state.phrases);
  const [fault, setFault] = useState<'blank' | 'long' | null>(null);

  function choose(phrase: string, phraseId: string | null): void {
    dispatch(chooseDhikr({phrase, phraseId}));
    onClose();
  }

  function submit(): void {
    const reading = readPhrase(typed, LIMITS.phrase);
    if ('fault' in reading) {
      setFault(reading.fault);
    } else {
      onType('');
      choose(reading.phrase, null);
    }
  }

  return (
    <Sheet title={t('dhikr.phrases')} onClose={onClose}>
      <Field
        label={t('dhikr.own')}
        value={typed}
        error={fault && t(`dhikr.fault.${fault}`, {limit: LIMITS.phrase})}
        onChangeText={text => {
          onType(text);
          setFault(null);
        }}
        onSubmitEditing={submit}
        enterKeyHint="done"
        testID="dhikr-own-phrase"
      />
      <Button
        kind="quiet"
        label={t('dhikr.useOwn')}
        onPress={submit}
        testID="dhikr-use-phrase"
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('dhikr.phrases')}>
        {recent.map(phrase => (
          <CheckRow
            key={phrase}
            role="radio"
            title={phrase}
            detail={t('dhikr.recent')}
            checked={current.phraseId === null && current.phrase === phrase}
            onPress={() => choose(phrase, null)}
          />
        ))}
        <LongList screenful={6}>
          {PHRASE_IDS.map(getItem).map(({id, title, meaning, source}) => (
            <CheckRow
              key={id}
              role="radio"
              title={title}
              detail={meaning}
              checked={current.phraseId === id}
              onPress={() => choose(title, id)}
              testID={id}>
              <AppText variant="caption" tone="brand">
                {source}
              </AppText>
            </CheckRow>
          ))}
        </LongList>
      </Stack>
    </Sheet>
  );
}
