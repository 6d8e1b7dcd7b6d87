import {useState, type ReactElement} from 'react';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import {useStrings} from '../../i18n/strings';
import {LIMITS} from '../../model/records';
import {readPhrase} from '../../model/text';
import PhraseList from './PhraseList';

interface Props {
  /** Held by the caller, so that closing the sheet loses nothing. */
  typed: string;
  onType(text: string): void;
  onChoose(phrase: string, phraseId: string | null): void;
  onClose(): void;
}

export default function PhraseSheet({
  typed,
  onType,
  onChoose,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  const [fault, setFault] = useState<'blank' | 'long' | null>(null);

  function submit(): void {
    const reading = readPhrase(typed, LIMITS.phrase);
    if ('fault' in reading) {
      setFault(reading.fault);
    } else {
      onType('');
      onChoose(reading.phrase, null);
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
      <PhraseList onChoose={onChoose} />
    </Sheet>
  );
}
