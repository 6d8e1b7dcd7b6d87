import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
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
  const {t} = useTranslation();
  const [fault, setFault] = useState<'blank' | 'long' | null>(null);

  function submit(): void {
    const parsed = readPhrase(typed, LIMITS.phrase);
    if ('fault' in parsed) {
      setFault(parsed.fault);
    } else {
      onType('');
      onChoose(parsed.phrase, null);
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
