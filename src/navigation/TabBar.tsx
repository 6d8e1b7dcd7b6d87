import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touch from '../components/Touch';
import {useStrings} from '../i18n/strings';
import {size, space, themedStyles} from '../theme';
import type {TabRoutes} from '../types/routes';

// Five labels share the width, which leaves them little room to grow.
const MOST_FONT_SCALE = 1.15;

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const id = name.toLowerCase() as Lowercase<keyof TabRoutes>;
        const tone = index === state.index ? 'brand' : 'muted';
        return (
          <Touch
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            testID={`tab-${id}`}
            style={styles.tab}>
            <View
              style={[styles.marker, index === state.index && styles.current]}
            />
            <Icon name={id} size={size.tick} tone={tone} />
            <AppText
              variant="tab"
              tone={tone}
              maxFontSizeMultiplier={MOST_FONT_SCALE}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, lift}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.card, ...lift('bar')},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingBottom: space.sm},
  // Colour alone would not tell everyone which tab is open.
  marker: {
    width: size.tick,
    height: 3,
    marginBottom: space.xs,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  current: {backgroundColor: colors.brand},
}));
