import {useState, type ReactElement} from 'react';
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
}

export default function Field({
  label,
  search,
  error,
  onDeep,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {colors, isDark, maxFontScale} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="sm">
      {!search && (
        <AppText variant="label" tone={onDeep ? 'onDeep' : 'heading'}>
          {label}
        </AppText>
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
        <AlertText variant="small" tone={onDeep ? 'onDeep' : 'danger'}>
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
