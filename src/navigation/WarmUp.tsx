import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {loadAhead} from '../components/onDemand';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useLoaded} from '../hooks/useLoaded';
import {loadRecentMonth} from '../store/actions/history';
import {selectActivePath} from '../store/selectors/records';
import {prepareStyles, useTheme} from '../theme';
import type {TabRoutes} from '../types/routes';

const OTHER_TABS = ['Paths', 'Library', 'Prayer', 'Dhikr'] as const;

interface Props {
  preload(tab: keyof TabRoutes): void;
}

/** Gets ready what the next tap may need. Nothing depends on its having finished. */
export default function WarmUp({preload}: Props): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [pathAtLaunch] = useState(useAppSelector(selectActivePath));
  const theme = useTheme();
  const loaded = useLoaded(loadAhead).value !== undefined;
  useEffect(() => {
    if (loaded) {
      prepareStyles(theme);
    }
  }, [loaded, theme]);
  useEffect(() => {
    if (loaded) {
      OTHER_TABS.forEach(tab => preload(tab));
      if (pathAtLaunch && navigation.isFocused()) {
        navigation.preload('PathDetail', {id: pathAtLaunch.id});
      }
      dispatch(loadRecentMonth());
    }
  }, [dispatch, loaded, navigation, pathAtLaunch, preload]);
  return null;
}
