import type {ReactElement} from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {StringsProvider} from './src/i18n/strings';
import Root from './src/navigation/Root';
import type {Services} from './src/services/types';
import {createAppStore} from './src/store';
import {openDay} from './src/store/actions/day';

/** Starts reading today's records at once, and gives the component that shows them. */
export default function createApp(services: Services): () => ReactElement {
  const store = createAppStore(services);
  store.dispatch(openDay());
  return function App() {
    return (
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StringsProvider>
            <Root />
          </StringsProvider>
        </SafeAreaProvider>
      </Provider>
    );
  };
}
