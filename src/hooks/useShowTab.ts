import {useNavigation} from '@react-navigation/native';
import type {TabRoutes} from '../types/routes';

/** Shows a tab from anywhere, closing any pages above the tabs. Prayer comes with its times in view. */
export function useShowTab(): (screen: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return screen =>
    navigation.navigate(
      'Tabs',
      screen === 'Prayer' ? {screen, params: {show: 'times'}} : {screen},
      {pop: true},
    );
}
