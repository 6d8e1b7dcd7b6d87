import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {radius, size, space, themedStyles} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';
import Stack from './Stack';

interface Props {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  /** Red is kept for what destroys records. */
  destructive?: boolean;
  /** What was confirmed is under way, and the dialog stays until it ends. */
  busy?: boolean;
  onShow?: () => void;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export default function Dialog({
  title,
  message,
  confirm,
  cancel,
  destructive,
  busy,
  onShow,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title} onShow={onShow} onClose={() => busy || onClose()}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        <AppText variant="panelTitle" tone="brand" centred heading={2}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" centred>
            {message}
          </AppText>
        ) : null}
        {children}
        <Stack gap="xs">
          <Button
            kind={destructive ? 'danger' : 'main'}
            label={confirm}
            busy={busy}
            onPress={onConfirm}
            testID="dialog-confirm"
          />
          <Button
            kind="link"
            label={cancel ?? t('common.cancel')}
            disabled={busy}
            onPress={onClose}
            testID="dialog-cancel"
          />
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(({colors, lift}) => ({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: size.dialog,
    marginBottom: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.raised,
    ...lift('card'),
  },
  content: {gap: space.lg, padding: space.xxl, paddingBottom: space.md},
}));
