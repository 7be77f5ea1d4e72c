import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogHost } from '@/components/ui/dialogs';
import { ToastHost } from '@/components/ui/toasts';
import { useAppColorScheme } from '@/features/settings/deviceSettings';
import { useSessionStore } from '@/sync/session';
import { fontSources } from '@/theme/fonts';
import { colorsByScheme, type ColorScheme } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useColors';

import { createQueryClient } from './queryClient';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const { isRestored, session } = useSessionStore();
  const scheme = useAppColorScheme();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ColorSchemeContext value={scheme}>
            <ThemeProvider value={getNavigationTheme(scheme)}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={session !== null}>
                  <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={session === null}>
                  <Stack.Screen name="sign-in" />
                </Stack.Protected>
              </Stack>
              <DialogHost />
              <ToastHost />
            </ThemeProvider>
          </ColorSchemeContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function getNavigationTheme(scheme: ColorScheme) {
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...theme,
    colors: { ...theme.colors, background: colorsByScheme[scheme].contentBackground },
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
