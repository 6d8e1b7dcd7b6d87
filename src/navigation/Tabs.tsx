import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  Fragment,
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useAppSelector} from '../hooks/store';
import {useServices} from '../hooks/useServices';
import {useShowTab} from '../hooks/useShowTab';
import type {TabRoutes} from '../types/routes';
import TabBar from './TabBar';
import Thawing from './Thawing';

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

/** After a long absence a tab is mounted afresh, which puts it at its top and on today. */
function ThisVisit({children}: {children: ReactNode}): ReactElement {
  return (
    <Fragment key={useAppSelector(state => state.ui.visit)}>
      {children}
    </Fragment>
  );
}

const renderTab = ({children}: {children: ReactNode}): ReactElement => (
  <Thawing>
    <ThisVisit>{children}</ThisVisit>
  </Thawing>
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
