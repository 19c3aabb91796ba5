import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { FONT_FAMILIES } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { AppEffects } from './AppEffects';
import { AppNavigator } from './AppNavigator';
import { AppToaster } from './AppToaster';
import { LoadFailedScreen } from './LoadFailedScreen';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Barlow_400Regular,
  [FONT_FAMILIES.semiBold]: Barlow_600SemiBold,
  [FONT_FAMILIES.bold]: Barlow_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the garage have loaded, then shows the app. */
export function AppShell(): ReactNode {
  const status = useStore(useServices().garageStore.state, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {status === 'loaded' ? <AppNavigator /> : <LoadFailedScreen />}
        {status === 'loaded' && <AppEffects />}
        <AppToaster />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
