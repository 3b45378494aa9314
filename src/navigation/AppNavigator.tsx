import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStores } from '../hooks/useStores';
import { ErrorScreen } from '../screens/ErrorScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { OrganScreen } from '../screens/OrganScreen';
import { RecordingsScreen } from '../screens/RecordingsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { colors } from '../theme/tokens';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** An edge swipe would cancel a glissando, so screens with keys have no swipe-back. */
const INSTRUMENT_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

/** The screens, inside a boundary that silences the organ and saves a recording when one of them throws. */
export function AppNavigator() {
  const { settings, lifecycle, guide } = useStores();
  const [initialRoute, setInitialRoute] = useState<keyof RouteParameters>(
    settings.getState().settings.guideCompleted ? 'Organ' : 'Guide',
  );
  const handleError = () => {
    lifecycle.getState().suspendSession();
    guide.getState().closeGuide();
    setInitialRoute('Organ');
  };

  return (
    <ErrorBoundary
      onError={handleError}
      fallbackRender={({ resetErrorBoundary }) => <ErrorScreen onReturn={resetErrorBoundary} />}
    >
      <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          initialRouteName={initialRoute}
          screenOptions={{ headerShown: false, autoHideHomeIndicator: true }}
        >
          <Stack.Screen name="Organ" component={OrganScreen} options={INSTRUMENT_OPTIONS} />
          <Stack.Screen name="Guide" component={GuideScreen} options={INSTRUMENT_OPTIONS} />
          <Stack.Screen name="Recordings" component={RecordingsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
