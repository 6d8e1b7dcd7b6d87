import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Field from '../../components/Field';
import {LIMITS} from '../../model/records';
import {readPhrase} from '../../model/text';

interface Props {
  label: string;
  action: string;
  value: string;
  /** Why this phrase cannot be taken, if it cannot. */
  objection(phrase: string): 'many' | 'twice' | false;
  onType(text: string): void;
  onDone(phrase: string): void;
  testIDs: [field: string, button: string];
}

export default function PhraseField({
  label,
  action,
  value,
  objection,
  onType,
  onDone,
  testIDs,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [fault, setFault] = useState<
    'blank' | 'long' | 'many' | 'twice' | false
  >(false);

  function submit(): void {
    const parsed = readPhrase(value, LIMITS.phrase);
    const found = 'fault' in parsed ? parsed.fault : objection(parsed.phrase);
    setFault(found);
    if (!found && 'phrase' in parsed) {
      onDone(parsed.phrase);
    }
  }

  return (
    <>
      <Field
        label={label}
        value={value}
        error={
          fault
            ? t(`dhikr.fault.${fault}`, {
                limit: LIMITS.phrase,
                most: LIMITS.ownPhrases,
              })
            : null
        }
        onChangeText={text => {
          onType(text);
          setFault(false);
        }}
        onSubmitEditing={submit}
        enterKeyHint="done"
        testID={testIDs[0]}
      />
      <Button
        kind="quiet"
        label={action}
        onPress={submit}
        testID={testIDs[1]}
      />
    </>
  );
}
