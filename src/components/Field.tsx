import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';
import {radius, size, space, themedStyles, useTheme} from '../theme';
import AlertText from './AlertText';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';

interface Props extends TextInputProps {
  label: string;
  /** A search field shows a lens, and its label as the placeholder. */
  search?: boolean;
  error?: string | null;
  /** It stands on the night card, where nothing is ever red. */
  onDeep?: boolean;
  /** Stands between the label and the box, where no keyboard or tab bar covers it. */
  status?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

// Far beyond any field's own limit. The input stops a longer paste there before laying it out.
const LONGEST_LINE = 2000;
const LONGEST_TEXT = 40_000;

export default function Field({
  label,
  search,
  error,
  onDeep,
  status,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark, maxFontScale} = useTheme();
  const [focused, setFocused] = useState(false);
  const [refused, setRefused] = useState(false);
  const longest = rest.multiline ? LONGEST_TEXT : LONGEST_LINE;
  const tone = onDeep ? 'onDeep' : 'danger';
  return (
    <Stack gap="sm">
      {!search && (
        <AppText variant="label" tone={onDeep ? 'onDeep' : 'heading'}>
          {label}
        </AppText>
      )}
      {refused ? (
        <AlertText variant="small" tone={tone}>
          {t('common.hugePaste')}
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
          maxLength={longest + 1}
          onChangeText={text => {
            setRefused(text.length >= longest);
            if (text.length < longest) {
              onChangeText?.(text);
            }
          }}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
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
