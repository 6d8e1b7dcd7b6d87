import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type {TabRoutes} from '../types/routes';

export const container = createNavigationContainerRef();

/** Closes any pages above the tabs. Naming the tab in the params of `Tabs` would draw both navigators twice. */
export function showTab<Tab extends keyof TabRoutes>(
  tab: Tab,
  params?: TabRoutes[Tab],
): void {
  container.dispatch({
    ...CommonActions.navigate(tab, params),
    target: container.getRootState()?.routes[0].state?.key,
  });
}
