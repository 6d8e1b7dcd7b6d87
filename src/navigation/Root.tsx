import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorBoundary from '../components/ErrorBoundary';
import Fallback from '../components/Fallback';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useServices} from '../hooks/useServices';
import {keepCurrent} from '../store/actions/lifecycle';
import {selectStage} from '../store/selectors/records';
import {uiChanged} from '../store/slices/ui';
import {ThemeProvider} from '../theme';
import StorageGate from '../widgets/storage/StorageGate';
import Banners from './Banners';
import Column from './Column';
import Navigator from './Navigator';

function PaywallSheet(props: {wanted?: string}): ReactElement {
  const Paywall = require('../screens/Paywall/Paywall').default;
  return <Paywall {...props} />;
}

/** Chooses what the app shows, from what could be read. */
export default function Root(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {log} = useServices();
  const stage = useAppSelector(selectStage);
  const theme = useAppSelector(state => state.profile.theme);
  const textScale = useAppSelector(state => state.profile.textScale);
  const paywall = useAppSelector(state => state.ui.paywall);
  const [counting, setCounting] = useState(false);
  const loaded = stage !== 'loading';
  useEffect(
    () => (loaded ? dispatch(keepCurrent()) : undefined),
    [dispatch, loaded],
  );

  function recover(error: unknown): void {
    log.error('screen.draw', error);
    dispatch(uiChanged({paywall: null}));
  }

  return loaded ? (
    <ThemeProvider choice={theme} textScale={textScale}>
      <Column>
        {stage === 'unreadable' ? (
          <Fallback
            title={t('storage.blockedTitle')}
            text={t('storage.blockedText')}>
            <StorageGate keys={['profile']} />
          </Fallback>
        ) : (
          <ErrorBoundary onFailure={recover}>
            <Navigator
              onboarded={stage === 'ready'}
              onScreen={name => setCounting(name === 'Dhikr')}
            />
            {paywall && <PaywallSheet {...paywall} />}
          </ErrorBoundary>
        )}
        <Banners floatOnly={counting} />
      </Column>
    </ThemeProvider>
  ) : null;
}
