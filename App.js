import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ThemeProvider } from './components/common/ThemeProvider';
import { ToastHost } from './components/common/Toast';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { startApp } from './store/startup';

preventAutoHideAsync();

/**
 * @param {object} props
 * @param {import('./hooks/useServices').Services} props.services
 * @param {import('react').ReactNode} [props.children] Rendered over the screens, inside the providers.
 */
export function App({ services, children }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(startApp()).then(() => hideSplashScreen());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <RootNavigator />
              {children}
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
