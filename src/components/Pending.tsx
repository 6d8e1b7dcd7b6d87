import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {space, useTheme} from '../theme';
import Button from './Button';
import Notice from './Notice';

interface Props {
  failed: boolean;
  /** What to say if it fails. */
  message: string;
  retry(): void;
}

/** Stands in for something that is loading, or could not be loaded. */
export default function Pending({failed, message, retry}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return failed ? (
    <Notice alert text={message}>
      <Button kind="quiet" label={t('common.retry')} onPress={retry} />
    </Notice>
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: space.xxl}});
