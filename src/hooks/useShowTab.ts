import {useNavigation} from '@react-navigation/native';
import type {TabRoutes} from '../types/routes';

/** Opens a tab from anywhere, closing any pages above the tabs. */
export function useShowTab(): (screen: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return screen => navigation.navigate('Tabs', {screen}, {pop: true});
}
