import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AlertText from '../components/AlertText';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {uiChanged} from '../store/slices/ui';
import {GUTTER, radius, size, space, themedStyles} from '../theme';

const TOAST_MS = 4000;
const ABOVE_BARS = 88;

/**
 * A passing message floats above the tab bar. That changes are unsaved stays under the screen
 * until a write succeeds, but covers the title where nothing may move, as on the counter.
 */
export default function Banners({
  floatOnly,
}: {
  floatOnly: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {top, bottom} = useSafeAreaInsets();
  const unsaved = useAppSelector(state => state.storage.unsaved);
  const toast = useAppSelector(state => state.ui.toast);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => dispatch(uiChanged({toast: null})),
        TOAST_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);
  return (
    <>
      {unsaved && (
        <View
          testID="storage-unsaved"
          style={[
            styles.banner,
            floatOnly
              ? [styles.overTitle, {top}]
              : {paddingBottom: bottom + space.sm},
          ]}>
          <AlertText variant="caption" tone="onDeep">
            {t(floatOnly ? 'notes.unsaved' : 'storage.unsaved')}
          </AlertText>
        </View>
      )}
      {toast ? (
        <View
          testID="toast"
          style={[styles.banner, styles.toast, {bottom: bottom + ABOVE_BARS}]}>
          <AlertText variant="small" tone="onDeep">
            {toast}
          </AlertText>
        </View>
      ) : null}
    </>
  );
}

const useStyles = themedStyles(({colors, lift}) => ({
  banner: {
    paddingVertical: space.sm,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.night,
  },
  overTitle: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    minHeight: size.target + 2 * space.sm,
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    justifyContent: 'center',
    minHeight: size.button,
    borderRadius: radius.card,
    pointerEvents: 'none',
    ...lift('card'),
  },
}));
