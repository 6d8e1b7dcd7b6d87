import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../i18n/format';
import {readWholeNumber, type NumberFault} from '../model/numbers';
import Dialog from './Dialog';
import Field from './Field';

interface Props {
  title: string;
  value: number;
  least: number;
  most: number;
  onSave(value: number): void;
  onClose(): void;
}

export default function NumberDialog({
  title,
  value,
  least,
  most,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(String(value));
  const [fault, setFault] = useState<NumberFault | null>(null);
  const range = {least: formatNumber(least), most: formatNumber(most)};

  function save(): void {
    const parsed = readWholeNumber(typed, least, most);
    if ('fault' in parsed) {
      setFault(parsed.fault);
    } else {
      onSave(parsed.value);
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      confirm={t('common.save')}
      onConfirm={save}
      onClose={onClose}>
      <Field
        label={t('number.label', range)}
        value={typed}
        error={fault && t(`number.${fault}`, range)}
        onChangeText={text => {
          setTyped(text);
          setFault(null);
        }}
        onSubmitEditing={save}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        testID="number-input"
      />
    </Dialog>
  );
}
