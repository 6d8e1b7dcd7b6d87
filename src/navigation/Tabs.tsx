import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect, type ComponentType, type ReactElement} from 'react';
import {useServices} from '../hooks/useServices';
import {useShowTab} from '../hooks/useShowTab';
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

export default function Tabs(): ReactElement {
  const showTab = useShowTab();
  const {reminders} = useServices();
  useEffect(() => reminders.onOpen(showTab), [reminders, showTab]);
  return (
    <Tab.Navigator
      tabBar={renderBar}
      screenOptions={{headerShown: false, freezeOnBlur: true}}>
      {(Object.keys(TABS) as (keyof TabRoutes)[]).map(name => (
        <Tab.Screen key={name} name={name} getComponent={TABS[name]} />
      ))}
    </Tab.Navigator>
  );
}
