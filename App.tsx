import './global.css';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/notices/ToastHost';
import { useAppReady } from './src/hooks/useAppReady';
import { createStoresContextValue, StoresContext } from './src/hooks/useStores';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/Services';
import { createStores } from './src/store/createStores';
import { colors } from './src/theme/tokens';

interface AppProps {
  services: Services;
  /** Mounted with access to the stores, for an entry point that adds an input method. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [stores] = useState(() => createStoresContextValue(createStores(services)));
  const isReady = useAppReady(stores);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <StatusBar hidden />
        <NavigationBar hidden />
        <StoresContext value={stores}>
          {isReady && <AppNavigator />}
          <ToastHost />
          {children}
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
