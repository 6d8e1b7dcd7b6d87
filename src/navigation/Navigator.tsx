import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useReducedMotion} from '../hooks/useReducedMotion';
import AboutScreen from '../screens/About/AboutScreen';
import LicencesScreen from '../screens/About/LicencesScreen';
import CityPickerScreen from '../screens/CityPicker/CityPickerScreen';
import OnboardingScreen from '../screens/Onboarding/OnboardingScreen';
import PastDayScreen from '../screens/PastDays/PastDayScreen';
import PastDaysScreen from '../screens/PastDays/PastDaysScreen';
import PathDetailScreen from '../screens/PathDetail/PathDetailScreen';
import PrayerOptionsScreen from '../screens/PrayerOptions/PrayerOptionsScreen';
import ReadingScreen from '../screens/Reading/ReadingScreen';
import RemindersScreen from '../screens/Reminders/RemindersScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import {useTheme} from '../theme';
import type {StackRoutes} from '../types/routes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const KEEP_TITLE = {enabled: false};

export default function Navigator({
  onboarded,
}: {
  onboarded: boolean;
}): ReactElement {
  const {isDark, colors} = useTheme();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.page}};
  }, [colors, isDark]);
  return (
    <NavigationContainer
      theme={theme}
      direction="ltr"
      documentTitle={KEEP_TITLE}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Reading" component={ReadingScreen} />
            <Stack.Screen name="PathDetail" component={PathDetailScreen} />
            <Stack.Screen name="PastDays" component={PastDaysScreen} />
            <Stack.Screen name="PastDay" component={PastDayScreen} />
            <Stack.Screen name="CityPicker" component={CityPickerScreen} />
            <Stack.Screen
              name="PrayerOptions"
              component={PrayerOptionsScreen}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Questions" component={OnboardingScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
