import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import Later from '../components/Later';
import {useServices} from '../hooks/useServices';
import TodayScreen from '../screens/Today/TodayScreen';
import type {TabRoutes} from '../types/routes';
import PreloadablePage from './PreloadablePage';
import {screenOnDemand} from './screenOnDemand';
import TabBar from './TabBar';
import WarmUp from './WarmUp';

const DhikrScreen = screenOnDemand('Dhikr');
const LibraryScreen = screenOnDemand('Library');
const PathsScreen = screenOnDemand('Paths');
const PrayerScreen = screenOnDemand('Prayer');

const Tab = createBottomTabNavigator<TabRoutes>();

const renderBar = (props: BottomTabBarProps): ReactElement => (
  <>
    <TabBar {...props} />
    <Later>
      <WarmUp preload={props.navigation.preload} />
    </Later>
  </>
);

const renderTab = ({children}: {children: ReactElement}): ReactElement => (
  <PreloadablePage>{children}</PreloadablePage>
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
    <Tab.Navigator
      tabBar={renderBar}
      screenLayout={renderTab}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Paths" component={PathsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Prayer" component={PrayerScreen} />
      <Tab.Screen name="Dhikr" component={DhikrScreen} />
    </Tab.Navigator>
  );
}
