import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import {formatNumber} from '../../i18n/format';
import {countCharacters} from '../../model/text';

interface Props {
  label: string;
  value: string;
  limit: number;
  autoFocus?: boolean;
  /** On focus and on each keystroke. */
  onWrite?: () => void;
  onChange(text: string): void;
  testID: string;
}

const NEAR_THE_LIMIT = 0.8;

export default function NoteField({
  onWrite,
  onChange,
  ...field
}: Props): ReactElement {
  const {t} = useTranslation();
  const {value, limit} = field;
  const near = limit * NEAR_THE_LIMIT;
  const used = value.length >= near ? countCharacters(value) : 0;
  return (
    <Field
      {...field}
      onDeep
      multiline
      status={
        used >= near && (
          <AppText variant="caption" tone="onDeepSoft" tabular>
            {t('notes.used', {
              used: formatNumber(used),
              limit: formatNumber(limit),
            })}
          </AppText>
        )
      }
      onFocus={onWrite}
      onChangeText={text => {
        onWrite?.();
        onChange(text);
      }}
    />
  );
}
