import type {ReactElement} from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import './src/i18n';
import Root from './src/navigation/Root';
import type {Services} from './src/services/types';
import {createAppStore} from './src/store';
import {loadToday} from './src/store/actions/day';

/** Starts reading today's records at once, and gives the component that shows them. */
export default function createApp(services: Services): () => ReactElement {
  const store = createAppStore(services);
  store.dispatch(loadToday());
  return function App() {
    return (
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Root />
        </SafeAreaProvider>
      </Provider>
    );
  };
}
