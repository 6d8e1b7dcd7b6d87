import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AlertText from '../../components/AlertText';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import {formatNumber} from '../../i18n/format';
import {countCharacters, fitEdit, lengthAfterCaret} from '../../model/text';

interface Props {
  label: string;
  value: string;
  limit: number;
  onFocus?: () => void;
  onChange(text: string): void;
  testID: string;
}

const NEAR_THE_LIMIT = 0.8;

export default function NoteField({
  label,
  value,
  limit,
  onFocus,
  onChange,
  testID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const selected = useRef({start: 0, end: 0});
  const [full, setFull] = useState(false);
  const [caret, setCaret] = useState<{start: number; end: number}>();
  const used =
    value.length >= limit * NEAR_THE_LIMIT ? countCharacters(value) : 0;
  // The caret is placed once, and then is the user's again.
  useEffect(() => setCaret(undefined), [caret]);

  function edit(typed: string): void {
    const fitted = fitEdit(value, typed, limit);
    setFull(fitted !== typed);
    if (fitted !== typed) {
      // Putting back the shorter text would otherwise throw the caret to its end.
      const place = Math.max(
        0,
        fitted.length - lengthAfterCaret(value, typed, selected.current),
      );
      selected.current = {start: place, end: place};
      setCaret(selected.current);
    }
    onChange(fitted);
  }

  const numbers = {used: formatNumber(used), limit: formatNumber(limit)};
  return (
    <Field
      onDeep
      multiline
      label={label}
      value={value}
      status={
        full ? (
          <AlertText variant="caption" tone="onDeep">
            {t('notes.full', numbers)}
          </AlertText>
        ) : (
          used >= limit * NEAR_THE_LIMIT && (
            <AppText variant="caption" tone="onDeepSoft" tabular>
              {t('notes.used', numbers)}
            </AppText>
          )
        )
      }
      selection={caret}
      onSelectionChange={({nativeEvent}) => {
        selected.current = nativeEvent.selection;
      }}
      onFocus={onFocus}
      onChangeText={edit}
      testID={testID}
    />
  );
}
