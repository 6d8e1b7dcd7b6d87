import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, TextInput} from 'react-native';
import {formatNumber, formatSigned} from '../i18n/format';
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
  children?: ReactNode;
}

// Android raises no keyboard for a field that takes the focus before its dialog's window has it.
const WAITS_FOR_WINDOW = Platform.OS === 'android';
const WINDOW_MS = 150;
// The number pads have no minus.
const SIGNED_KEYS =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export default function NumberDialog({
  title,
  value,
  least,
  most,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(String(value));
  const [fault, setFault] = useState<NumberFault | null>(null);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const range = {
    least: least < 0 ? formatSigned(least) : formatNumber(least),
    most: formatNumber(most),
  };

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
      onShow={() =>
        WAITS_FOR_WINDOW && setTimeout(() => input.current?.focus(), WINDOW_MS)
      }
      onConfirm={save}
      onClose={onClose}>
      <Field
        ref={input}
        label={t('number.label', range)}
        value={typed}
        error={fault && t(`number.${fault}`, range)}
        onChangeText={text => {
          setTyped(text);
          setFault(null);
        }}
        onSubmitEditing={save}
        keyboardType={least < 0 ? SIGNED_KEYS : 'number-pad'}
        autoFocus={!WAITS_FOR_WINDOW}
        selectTextOnFocus
        testID="number-input"
      />
      {children}
    </Dialog>
  );
}
