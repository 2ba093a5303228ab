import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/components/AppShell';
import { ErrorBoundary } from './src/components/UI/ErrorBoundary';
import { ICON_FONT } from './src/components/UI/Icon';
import { DISPLAY_FONT } from './src/constants/metrics';
import { palettes } from './src/constants/palettes';
import { PaletteContext } from './src/hooks/usePalette';
import { AppRoutes } from './src/navigation/AppRoutes';
import { setUpBrowser } from './src/navigation/browser';
import { Crash } from './src/screens/Crash';
import { useDocState } from './src/state/document';
import { launch } from './src/state/launch';

void preventAutoHideAsync();
setUpBrowser();

export function App(): ReactNode {
  const dark = useColorScheme() === 'dark';
  const palette = dark ? palettes.dark : palettes.light;
  const [fontsLoaded, fontError] = useFonts({ ...ICON_FONT, [DISPLAY_FONT]: Fredoka_500Medium });
  const ready =
    useDocState(({ stored }) => stored.status !== 'opening') && (fontsLoaded || fontError !== null);
  const [hasCrashed, setHasCrashed] = useState(false);

  function showCrash(retry: () => void): ReactNode {
    return (
      <AppShell>
        <Crash onRetry={retry} />
      </AppShell>
    );
  }

  useEffect(launch, []);
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaletteContext value={palette}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        {ready && (
          <ErrorBoundary fallback={showCrash} onError={() => setHasCrashed(true)}>
            <AppShell>
              <AppRoutes ignoresOpeningLink={hasCrashed} />
            </AppShell>
          </ErrorBoundary>
        )}
      </PaletteContext>
    </SafeAreaProvider>
  );
}
