import type {ReactElement} from 'react';
import ErrorBoundary from '../components/ErrorBoundary';
import Fallback from '../components/Fallback';
import Later from '../components/Later';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useStrings} from '../i18n/strings';
import StorageGate from '../widgets/storage/StorageGate';
import UnsavedBanner from '../widgets/storage/UnsavedBanner';
import {selectStage} from '../store/selectors/records';
import {uiChanged} from '../store/slices/ui';
import {ThemeProvider, UnhurriedTheme} from '../theme';
import KeepCurrent from './KeepCurrent';
import Navigator from './Navigator';
import PaywallHost from './PaywallHost';

/** Chooses what the app shows, from what could be read. */
export default function Root(): ReactElement | null {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const theme = useAppSelector(state => state.profile.theme);
  const textScale = useAppSelector(state => state.profile.textScale);

  return stage !== 'loading' ? (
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
          {/* The navigator's own colours lie under the page in front. */}
          <UnhurriedTheme shown={false}>
            <Navigator onboarded={stage === 'ready'} />
          </UnhurriedTheme>
          <PaywallHost />
        </ErrorBoundary>
      )}
      <UnsavedBanner />
      <Later>
        <KeepCurrent />
      </Later>
    </ThemeProvider>
  ) : null;
}
