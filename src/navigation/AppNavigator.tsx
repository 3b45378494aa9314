import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStores } from '../hooks/useStores';
import { GuideScreen } from '../screens/GuideScreen';
import { OrganScreen } from '../screens/OrganScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { colors } from '../theme/tokens';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** An edge swipe would cancel a glissando, so screens with keys have no swipe-back. */
const INSTRUMENT_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function AppNavigator() {
  const { guideCompleted } = useStores().settings.getState().settings;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => 'Pipsqueak' }}>
      <Stack.Navigator
        initialRouteName={guideCompleted ? 'Organ' : 'Guide'}
        screenOptions={{ headerShown: false, autoHideHomeIndicator: true }}
      >
        <Stack.Screen name="Organ" component={OrganScreen} options={INSTRUMENT_OPTIONS} />
        <Stack.Screen name="Guide" component={GuideScreen} options={INSTRUMENT_OPTIONS} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
