import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Stack from '../../components/Stack';
import {formatNumber} from '../../i18n/format';
import {countCharacters, exceeds} from '../../model/text';

interface Props {
  label: string;
  value: string;
  limit: number;
  /** On focus and on each keystroke. */
  onTouch(): void;
  onChange(text: string): void;
  testID: string;
}

const NEAR_THE_LIMIT = 0.8;

export default function NoteField({
  label,
  value,
  limit,
  onTouch,
  onChange,
  testID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [refused, setRefused] = useState(false);
  const used =
    value.length >= limit * NEAR_THE_LIMIT ? countCharacters(value) : 0;
  return (
    <Stack gap="xs">
      <Field
        onDeep
        multiline
        label={label}
        value={value}
        error={
          refused ? t('evening.tooLong', {limit: formatNumber(limit)}) : null
        }
        onFocus={onTouch}
        onChangeText={text => {
          onTouch();
          setRefused(exceeds(text, limit));
          onChange(text);
        }}
        testID={testID}
      />
      {used >= limit * NEAR_THE_LIMIT && (
        <AppText
          variant="caption"
          tone="onDeepSoft"
          tabular
          style={styles.count}>
          {t('evening.used', {
            used: formatNumber(used),
            limit: formatNumber(limit),
          })}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({count: {alignSelf: 'flex-end'}});
