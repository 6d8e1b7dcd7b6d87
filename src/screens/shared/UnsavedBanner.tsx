import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import {useAppSelector} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import {GUTTER, space, themedStyles} from '../../theme';

/** Stays under every screen until a write succeeds. The writer retries by itself. */
export default function UnsavedBanner(): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const unsaved = useAppSelector(state => state.storage.unsaved);
  return unsaved ? (
    <View
      testID="storage-unsaved"
      style={[styles.banner, {paddingBottom: bottom + space.sm}]}>
      <AppText variant="caption" tone="onDeep" role="alert" aria-live="polite">
        {t('storage.unsaved')}
      </AppText>
    </View>
  ) : null;
}

const useStyles = themedStyles(({colors}) => ({
  banner: {
    paddingTop: space.sm,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.night,
  },
}));
