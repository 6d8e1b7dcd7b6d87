import {useEffect} from 'react';
import {loadAhead} from '../components/onDemand';
import {useAppDispatch} from '../hooks/store';
import {useLoaded} from '../hooks/useLoaded';
import {loadRecentMonth} from '../store/actions/history';
import {prepareStyles, useTheme} from '../theme';
import type {TabRoutes} from '../types/routes';

const OTHER_TABS = ['Paths', 'Library', 'Prayer', 'Dhikr'] as const;

interface Props {
  preload(tab: keyof TabRoutes): void;
}

/** Gets ready what the next tap may need. Nothing depends on its having finished. */
export default function WarmUp({preload}: Props): null {
  const dispatch = useAppDispatch();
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
      dispatch(loadRecentMonth());
    }
  }, [dispatch, loaded, preload]);
  return null;
}
