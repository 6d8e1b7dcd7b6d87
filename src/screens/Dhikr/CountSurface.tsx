import type {ReactElement, ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import AppText from '../../components/AppText';
import TapArea from '../../components/TapArea';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import {countDhikr} from '../../store/actions/dhikr';
import {radius, themedStyles, useTheme} from '../../theme';

interface Props {
  /** The ring's width, or 0 until the area is measured. */
  ring: number;
  children: ReactNode;
}

const ROOM_FOR_HINT = 190;

/** The only part that a tap redraws. */
export default function CountSurface({ring, children}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const dispatch = useAppDispatch();
  const counted = useAppSelector(state => state.dhikr.count);
  const target = useAppSelector(state => state.dhikr.target);
  const reached = counted >= target;
  const fontSize =
    Math.max(ring, 100) * Math.min(0.28, 0.95 / String(counted).length);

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
        {ring > 0 && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
            <Circle
              size={ring}
              progress={Math.min(1, counted / target)}
              thickness={Math.max(8, ring / 20)}
              strokeCap="round"
              borderWidth={0}
              color={colors.accent}
              unfilledColor={isDark ? colors.track : colors.card}
              animated={false}
            />
          </View>
        )}
        <AppText
          variant="figure"
          tone="heading"
          tabular
          allowFontScaling={false}
          testID="dhikr-count"
          style={{fontSize, lineHeight: fontSize * 1.25}}>
          {counted}
        </AppText>
        <AppText
          variant="smallStrong"
          tone={reached ? 'doneText' : 'muted'}
          allowFontScaling={false}>
          {t('dhikr.of', {target})}
        </AppText>
        {ring >= ROOM_FOR_HINT && (
          <AppText
            variant="caption"
            tone={reached ? 'doneText' : 'muted'}
            allowFontScaling={false}>
            {reached ? t('dhikr.reached') : t('dhikr.tapAnywhere')}
          </AppText>
        )}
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
