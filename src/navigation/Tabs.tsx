import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useServices} from '../hooks/useServices';
import DhikrScreen from '../screens/Dhikr/DhikrScreen';
import LibraryScreen from '../screens/Library/LibraryScreen';
import PathsScreen from '../screens/Paths/PathsScreen';
import PrayerScreen from '../screens/Prayer/PrayerScreen';
import TodayScreen from '../screens/Today/TodayScreen';
import type {TabRoutes} from '../types/routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export default function Tabs(): ReactElement {
  const navigation = useNavigation();
  const {reminders} = useServices();
  useEffect(
    () =>
      reminders.onOpen(screen =>
        navigation.navigate('Tabs', {screen}, {pop: true}),
      ),
    [navigation, reminders],
  );
  return (
    <Tab.Navigator tabBar={renderBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Paths" component={PathsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Prayer" component={PrayerScreen} />
      <Tab.Screen name="Dhikr" component={DhikrScreen} />
    </Tab.Navigator>
  );
}
