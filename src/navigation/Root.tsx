import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorBoundary from '../components/ErrorBoundary';
import Fallback from '../components/Fallback';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import Paywall from '../screens/Paywall/Paywall';
import {keepCurrent} from '../store/actions/lifecycle';
import {selectStage} from '../store/selectors/records';
import {uiChanged} from '../store/slices/ui';
import {ThemeProvider} from '../theme';
import StorageGate from '../widgets/storage/StorageGate';
import UnsavedBanner from '../widgets/storage/UnsavedBanner';
import Navigator from './Navigator';

/** Chooses what the app shows, from what could be read. */
export default function Root(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const theme = useAppSelector(state => state.profile.theme);
  const textScale = useAppSelector(state => state.profile.textScale);
  const paywallOpen = useAppSelector(state => state.ui.paywallOpen);
  const loaded = stage !== 'loading';
  useEffect(
    () => (loaded ? dispatch(keepCurrent()) : undefined),
    [dispatch, loaded],
  );

  return loaded ? (
    <ThemeProvider choice={theme} textScale={textScale}>
      {stage === 'unreadable' ? (
        <Fallback
          title={t('storage.blockedTitle')}
          text={t('storage.blockedText')}>
          <StorageGate keys={['profile']} />
        </Fallback>
      ) : (
        <ErrorBoundary
          onFailure={() => dispatch(uiChanged({paywallOpen: false}))}>
          <Navigator onboarded={stage === 'ready'} />
          {paywallOpen && <Paywall />}
        </ErrorBoundary>
      )}
      <UnsavedBanner />
    </ThemeProvider>
  ) : null;
}
