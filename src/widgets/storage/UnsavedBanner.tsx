import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AlertText from '../../components/AlertText';
import {useAppSelector} from '../../hooks/store';
import {GUTTER, space, themedStyles} from '../../theme';

/** Stays under every screen until a write succeeds. The writer retries by itself. */
export default function UnsavedBanner(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const unsaved = useAppSelector(state => state.storage.unsaved);
  return unsaved ? (
    <View
      testID="storage-unsaved"
      style={[styles.banner, {paddingBottom: bottom + space.sm}]}>
      <AlertText variant="caption" tone="onDeep">
        {t('storage.unsaved')}
      </AlertText>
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
