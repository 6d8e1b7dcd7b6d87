import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import AppText from '../../components/AppText';
import TapArea from '../../components/TapArea';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {countDhikr} from '../../store/actions/dhikr';
import {radius, themedStyles} from '../../theme';
import Ring from './Ring';

interface Props {
  /** The ring's width, or 0 until the area is measured. */
  ring: number;
  children: ReactNode;
}

const ROOM_FOR_HINT = 190;

/** The only part that a tap redraws. The number goes first, and the ring follows it. */
export default function CountSurface({ring, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const counted = useAppSelector(state => state.dhikr.count);
  const target = useAppSelector(state => state.dhikr.target);
  const share = useDeferredValue(Math.min(1, counted / target));
  const reached = counted >= target;
  const fontSize =
    Math.max(ring, 100) * Math.min(0.28, 0.95 / String(counted).length);
  const numeral = useMemo(
    () => ({fontSize, lineHeight: fontSize * 1.25}),
    [fontSize],
  );

  const captions = useMemo(() => {
    const tone = reached ? 'doneText' : 'muted';
    return (
      <>
        <AppText variant="smallStrong" tone={tone} allowFontScaling={false}>
          {t('dhikr.of', {target})}
        </AppText>
        {ring >= ROOM_FOR_HINT && (
          <AppText variant="caption" tone={tone} allowFontScaling={false}>
            {reached ? t('dhikr.reached') : t('dhikr.tapAnywhere')}
          </AppText>
        )}
      </>
    );
  }, [reached, ring, t, target]);

  function countAloud(): void {
    dispatch(countDhikr());
    AccessibilityInfo.announceForAccessibility(
      t('dhikr.progress', {counted: counted + 1, target}),
    );
  }

  return (
    <TapArea
      label={t('dhikr.progress', {counted, target})}
      hint={t('dhikr.tapHint')}
      onTap={() => dispatch(countDhikr())}
      onActivate={countAloud}
      testID="dhikr-tap"
      style={[styles.surface, reached && styles.reached]}>
      {children}
      <View style={styles.centre}>
        {ring > 0 && <Ring size={ring} share={share} />}
        <AppText
          variant="figure"
          tone="heading"
          tabular
          allowFontScaling={false}
          testID="dhikr-count"
          style={numeral}>
          {counted}
        </AppText>
        {captions}
      </View>
    </TapArea>
  );
}

const useStyles = themedStyles(({colors}) => ({
  surface: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.panel,
  },
  reached: {backgroundColor: colors.done},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
}));
