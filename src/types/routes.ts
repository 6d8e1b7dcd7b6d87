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
  PathDetail: {id: string};
  PastDays: undefined;
  PastDay: {date: string};
  CityPicker: undefined;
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
