import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useLayoutEffect, useRef, type ReactElement} from 'react';
import type {Scroller} from '../../components/Scroll';
import type {TabRoutes} from '../../types/routes';
import PrayerPage from './PrayerPage';

/** Follows the route's params without redrawing the page. */
export default function PrayerScreen({
  route: {params},
}: BottomTabScreenProps<TabRoutes, 'Prayer'>): ReactElement {
  const page = useRef<Scroller>(null);
  useLayoutEffect(() => {
    if (params?.show === 'times') {
      page.current?.scrollTo({y: 0, animated: false});
    }
  }, [params]);
  return <PrayerPage ref={page} />;
}
