import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useReducedMotion} from '../theme/useReducedMotion';
import type {StackRoutes} from '../types/routes';

type Page = Exclude<keyof StackRoutes, 'Onboarding'>;

// A page's code runs when it is first opened.
const PAGES: Record<Page, () => ComponentType> = {
  Tabs: () => require('./Tabs').default,
  Item: () => require('../screens/Item/ItemScreen').default,
  PathDetail: () => require('../screens/PathDetail/PathDetailScreen').default,
  PastDays: () => require('../screens/PastDays/PastDaysScreen').default,
  PastDay: () => require('../screens/PastDays/PastDayScreen').default,
  CityPicker: () => require('../screens/CityPicker/CityPickerScreen').default,
  Month: () => require('../screens/Month/MonthScreen').default,
  PrayerOptions: () =>
    require('../screens/PrayerOptions/PrayerOptionsScreen').default,
  Settings: () => require('../screens/Settings/SettingsScreen').default,
  Reminders: () => require('../screens/Reminders/RemindersScreen').default,
  Questions: () => require('../screens/Onboarding/OnboardingScreen').default,
  About: () => require('../screens/About/AboutScreen').default,
  Licences: () => require('../screens/About/LicencesScreen').default,
  Licence: () => require('../screens/About/LicenceScreen').default,
};

const Stack = createNativeStackNavigator<StackRoutes>();

// Each screen paints its own ground, so a new theme need not redraw the navigators.
const CLEAR = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: 'transparent'},
};
const KEEP_TITLE = {enabled: false};

interface Props {
  onboarded: boolean;
  onScreen(name: string | undefined): void;
}

export default function Navigator({onboarded, onScreen}: Props): ReactElement {
  const container = useNavigationContainerRef();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <NavigationContainer
      theme={CLEAR}
      ref={container}
      onStateChange={() => onScreen(container.getCurrentRoute()?.name)}
      direction="ltr"
      documentTitle={KEEP_TITLE}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {onboarded ? (
          (Object.keys(PAGES) as Page[]).map(name => (
            <Stack.Screen key={name} name={name} getComponent={PAGES[name]} />
          ))
        ) : (
          <Stack.Screen name="Onboarding" getComponent={PAGES.Questions} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
