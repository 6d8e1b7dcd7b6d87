import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useMemo, type ReactElement} from 'react';
import {useReducedMotion} from '../theme/useReducedMotion';
import OnboardingScreen from '../screens/Onboarding/OnboardingScreen';
import {container} from '../hooks/showTab';
import {useTheme} from '../theme';
import type {StackRoutes} from '../types/routes';
import PreloadablePage from './PreloadablePage';
import {screenOnDemand} from './screenOnDemand';
import StackPage from './StackPage';
import Tabs from './Tabs';

const AboutScreen = screenOnDemand('About');
const LicencesScreen = screenOnDemand('Licences');
const CityPickerScreen = screenOnDemand('CityPicker');
const PastDayScreen = screenOnDemand('PastDay');
const PastDaysScreen = screenOnDemand('PastDays');
const PathDetailScreen = screenOnDemand('PathDetail');
const PrayerOptionsScreen = screenOnDemand('PrayerOptions');
const ReadingScreen = screenOnDemand('Reading');
const RemindersScreen = screenOnDemand('Reminders');
const SettingsScreen = screenOnDemand('Settings');

const Stack = createNativeStackNavigator<StackRoutes>();

const KEEP_TITLE = {enabled: false};

const renderPage = ({children}: {children: ReactElement}): ReactElement => (
  <StackPage>{children}</StackPage>
);

const renderPreloadable = ({
  children,
}: {
  children: ReactElement;
}): ReactElement => (
  <StackPage>
    <PreloadablePage>{children}</PreloadablePage>
  </StackPage>
);

function Navigator({onboarded}: {onboarded: boolean}): ReactElement {
  const {isDark, colors} = useTheme();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.page}};
  }, [colors, isDark]);
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      direction="ltr"
      documentTitle={KEEP_TITLE}>
      <Stack.Navigator
        screenLayout={renderPage}
        screenOptions={{headerShown: false, animation}}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Reading" component={ReadingScreen} />
            <Stack.Screen
              name="PathDetail"
              component={PathDetailScreen}
              layout={renderPreloadable}
            />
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

export default memo(Navigator);
