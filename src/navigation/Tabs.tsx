import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useAppSelector} from '../hooks/store';
import {useServices} from '../hooks/useServices';
import {useShowTab} from '../hooks/useShowTab';
import {ThemeContext, useTheme} from '../theme';
import type {TabRoutes} from '../types/routes';
import TabBar from './TabBar';

const TABS: Record<keyof TabRoutes, () => ComponentType> = {
  Today: () => require('../screens/Today/TodayScreen').default,
  Paths: () => require('../screens/Paths/PathsScreen').default,
  Library: () => require('../screens/Library/LibraryScreen').default,
  Prayer: () => require('../screens/Prayer/PrayerScreen').default,
  Dhikr: () => require('../screens/Dhikr/DhikrScreen').default,
};

const Tab = createBottomTabNavigator<TabRoutes>();

const renderBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

function TabPage({children}: {children: ReactNode}): ReactElement {
  // React carries no change of context into a frozen tab, so it is given the theme again as it comes to the front.
  useIsFocused();
  // After a long absence it is mounted afresh, which puts it at its top and on today.
  const visit = useAppSelector(state => state.ui.visit);
  return (
    <ThemeContext key={visit} value={useTheme()}>
      {children}
    </ThemeContext>
  );
}

const renderTab = ({children}: {children: ReactNode}): ReactElement => (
  <TabPage>{children}</TabPage>
);

export default function Tabs(): ReactElement {
  const showTab = useShowTab();
  const {reminders} = useServices();
  useEffect(() => reminders.onOpen(showTab), [reminders, showTab]);
  return (
    <Tab.Navigator
      tabBar={renderBar}
      screenLayout={renderTab}
      screenOptions={{headerShown: false, freezeOnBlur: true}}>
      {(Object.keys(TABS) as (keyof TabRoutes)[]).map(name => (
        <Tab.Screen key={name} name={name} getComponent={TABS[name]} />
      ))}
    </Tab.Navigator>
  );
}
