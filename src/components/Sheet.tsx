import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, radius, size, space, themedStyles} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Stack from './Stack';

interface Props {
  title: string;
  onClose(): void;
  closeTestID?: string;
  /** Its main action, which stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export default function Sheet({
  title,
  onClose,
  closeTestID = 'sheet-close',
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Overlay sheet title={title} onClose={onClose}>
      <View style={[styles.sheet, {paddingBottom: bottom}]}>
        <Stack row gap="md" style={styles.band}>
          <AppText fill variant="panelTitle" tone="onDeep" heading={2}>
            {title}
          </AppText>
          <IconButton
            kind="onDeep"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            testID={closeTestID}
          />
        </Stack>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({colors}) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
  band: {
    paddingVertical: space.md,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.band,
  },
  footer: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  content: {gap: space.md, padding: GUTTER},
}));
