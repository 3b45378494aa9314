import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Stores } from '../store/createStores';
import { fonts } from '../theme/tokens';

const FONT_SOURCES = {
  [fonts.regular]: Poppins_400Regular,
  [fonts.medium]: Poppins_500Medium,
  [fonts.semibold]: Poppins_600SemiBold,
  [fonts.bold]: Poppins_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Launches the app, and hides the splash screen once the fonts and the stored data are ready. */
export function useAppReady({ lifecycle, settings, library }: Stores): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const areSettingsRead = useStore(settings, (state) => state.status !== 'loading');
  const isLibraryRead = useStore(library, (state) => state.status !== 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && areSettingsRead && isLibraryRead;

  useEffect(() => lifecycle.getState().launchApp(), [lifecycle]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
