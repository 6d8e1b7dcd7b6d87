import {useDeferredValue, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import AppText from '../../components/AppText';
import TapArea from '../../components/TapArea';
import {getItem} from '../../content';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import {currentPhrase} from '../../model/afterPrayer';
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
  const {count, target} = currentPhrase(useAppSelector(state => state.dhikr));
  const counted = formatNumber(count);
  const share = useDeferredValue(Math.min(1, count / target));
  const reached = count >= target;
  const fontSize = Math.max(ring, 100) * Math.min(0.28, 0.95 / counted.length);
  const tone = reached ? 'doneText' : 'muted';

  const progressOf = (phrase: {count: number; target: number}): string =>
    t('dhikr.progress', {
      counted: formatNumber(phrase.count),
      target: formatNumber(phrase.target),
    });

  function countAloud(): void {
    const phrase = dispatch(countDhikr());
    AccessibilityInfo.announceForAccessibility(
      phrase.count === 0
        ? getItem(phrase.phraseId ?? '').title
        : progressOf(phrase),
    );
  }

  return (
    <TapArea
      label={progressOf({count, target})}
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
          style={{fontSize, lineHeight: fontSize * 1.25}}>
          {counted}
        </AppText>
        <AppText variant="smallStrong" tone={tone} allowFontScaling={false}>
          {t('dhikr.of', {target: formatNumber(target)})}
        </AppText>
        {ring >= ROOM_FOR_HINT && (
          <AppText variant="caption" tone={tone} allowFontScaling={false}>
            {t(reached ? 'dhikr.reached' : 'dhikr.tapAnywhere')}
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
