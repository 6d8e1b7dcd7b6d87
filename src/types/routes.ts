import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabRoutes = {
  Today: undefined;
  Paths: undefined;
  Library: undefined;
  /** `times` brings them into view, however far the page was scrolled. */
  Prayer: {show: 'times'} | undefined;
  Dhikr: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Item: {id: string};
  PathDetail: {id: string; day?: number};
  PastDays: undefined;
  PastDay: {date: string};
  /** `showTimes` is for a caller that does not show the new city's times itself. */
  CityPicker: {showTimes: boolean} | undefined;
  Month: undefined;
  PrayerOptions: undefined;
  Settings: undefined;
  Reminders: undefined;
  Questions: undefined;
  About: undefined;
  Licences: undefined;
  Licence: {index: number};
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
