import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touch from '../components/Touch';
import {size, space, themedStyles} from '../theme';
import type {TabRoutes} from '../types/routes';

interface ButtonProps {
  name: keyof TabRoutes;
  current: boolean;
  onPress(): void;
}

function TabButton({name, current, onPress}: ButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const id = name.toLowerCase() as Lowercase<keyof TabRoutes>;
  const tone = current ? 'brand' : 'muted';
  return (
    <Touch
      role="tab"
      aria-selected={current}
      onPress={onPress}
      testID={`tab-${id}`}
      style={styles.tab}>
      <View style={[styles.marker, current && styles.current]} />
      <Icon name={id} size={size.tick} tone={tone} />
      <AppText variant="tab" tone={tone} crowded>
        {t(`tabs.${name}`)}
      </AppText>
    </Touch>
  );
}

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => (
        <TabButton
          key={key}
          name={name as keyof TabRoutes}
          current={index === state.index}
          onPress={() => {
            // The open tab hears this, and scrolls to its top.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, lift}) => ({
  // Android draws no box shadow before version 9.
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...lift('bar'),
  },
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
