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
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose}>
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
            onPress={onConfirm}
            testID="dialog-confirm"
          />
          <Button
            kind="link"
            label={cancel ?? t('common.cancel')}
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
