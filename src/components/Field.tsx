import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';
import {formatNumber} from '../i18n/format';
import {fitEdit} from '../model/text';
import {radius, size, space, themedStyles, useTheme} from '../theme';
import AlertText from './AlertText';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import {useCaret} from './useCaret';

interface Props extends Omit<TextInputProps, 'onBlur'> {
  label: string;
  value: string;
  /** In characters as people see them. An edit that passes it is cut short, with a message. */
  limit?: number;
  /** A search field shows a lens, and its label as the placeholder. */
  search?: boolean;
  error?: string | null;
  /** It stands on the night card, where nothing is ever red. */
  onDeep?: boolean;
  /** Stands between the label and the box, where no keyboard or tab bar covers it. */
  status?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

// Beyond any field's limit, even in the longest emoji. The input stops a longer paste there before laying it out.
const LONGEST_LINE = 2000;
const LONGEST_TEXT = 16_000;

export default function Field({
  label,
  value,
  limit = Infinity,
  search,
  error,
  onDeep,
  status,
  onChangeText,
  onFocus,
  ...rest
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark, maxFontScale} = useTheme();
  const [focused, setFocused] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const [caret, holdCaret] = useCaret();
  const longest = Math.max(
    rest.multiline ? LONGEST_TEXT : LONGEST_LINE,
    value.length + 1,
  );
  const tone = onDeep ? 'onDeep' : 'danger';

  function edit(typed: string): void {
    const huge = typed.length >= longest;
    const kept = huge ? value : fitEdit(value, typed, limit);
    if (kept === typed) {
      setRefusal(undefined);
    } else {
      holdCaret(value, typed, kept);
      setRefusal(
        huge
          ? t('common.hugePaste')
          : t('notes.full', {limit: formatNumber(limit)}),
      );
    }
    if (!huge) {
      onChangeText?.(kept);
    }
  }

  return (
    <Stack gap="sm">
      {!search && (
        <AppText variant="label" tone={onDeep ? 'onDeep' : 'heading'}>
          {label}
        </AppText>
      )}
      {refusal ? (
        <AlertText variant="caption" tone={tone}>
          {refusal}
        </AlertText>
      ) : (
        status
      )}
      <Stack
        row
        style={[
          styles.box,
          search && styles.search,
          onDeep
            ? [styles.night, focused && styles.nightFocused]
            : [focused && styles.focused, !!error && styles.wrong],
        ]}>
        {search && <Icon name="search" tone="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...(onDeep && {
            cursorColor: colors.onDeep,
            selectionColor: colors.nightEdge,
          })}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScale}
          {...(search && {
            placeholder: label,
            autoCorrect: false,
            autoComplete: 'off',
            enterKeyHint: 'search',
          })}
          {...rest}
          {...caret}
          value={value}
          maxLength={longest + 1}
          onChangeText={edit}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            rest.multiline && styles.lines,
            onDeep && styles.nightInput,
          ]}
        />
      </Stack>
      {error ? (
        <AlertText variant="small" tone={tone}>
          {error}
        </AlertText>
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles(({colors, type}) => ({
  box: {
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  search: {paddingLeft: space.md},
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  wrong: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
  night: {borderColor: colors.nightEdge, backgroundColor: colors.nightField},
  nightFocused: {
    borderColor: colors.onDeepSoft,
    boxShadow: `0 0 0 1px ${colors.onDeepSoft}`,
  },
  nightInput: {color: colors.onDeep},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.badge,
    padding: space.md,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A field that stops growing and scrolls keeps its last line above the keyboard.
  lines: {
    minHeight: 4 * type.body.lineHeight + 2 * space.md,
    maxHeight: 6 * type.body.lineHeight + 2 * space.md,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
