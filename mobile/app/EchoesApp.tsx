import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Appearance, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PALETTES } from '@/constants/palette';
import { DURATION_MS } from '@/constants/tokens';
import { useDebounce } from '@/hooks/useDebounce';
import { cachePersistence } from '@/services/cachePersistence';
import { usePreferences } from '@/services/preferences';
import { queryCache } from '@/services/queryCache';
import { DisclaimerSheet } from '@/src/features/settings';
import { screenLinks } from './screenLinks';
import { MainStack } from './Navigators';
import { navigationTheme, paperTheme } from './themes';
import { useLaunch } from './useLaunch';

const DOCUMENT_TITLE = { formatter: (): string => 'Echoes' };

export function EchoesApp(): ReactElement | null {
  const ready = useLaunch();
  const scheme = usePreferences((preferences) => preferences.scheme);
  const accepted = usePreferences((preferences) => preferences.disclaimerAcceptedAt !== null);
  // After a deletion the disclaimer returns, and iOS drops a sheet that opens while another is closing.
  const wasAccepted = useDebounce(accepted, 2 * DURATION_MS.slow);
  const themes = useMemo(
    () => ({ paper: paperTheme(scheme), navigation: navigationTheme(scheme) }),
    [scheme],
  );
  const [linking] = useState(screenLinks);
  // Share sheets, system bars and the window behind the screens follow the app's theme, not the phone's.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(scheme);
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistQueryClientProvider client={queryCache} persistOptions={cachePersistence}>
          <ThemeProvider theme={themes.paper}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <NavigationContainer theme={themes.navigation} linking={linking} documentTitle={DOCUMENT_TITLE}>
              <MainStack />
            </NavigationContainer>
            {!accepted && !wasAccepted && (
              <DisclaimerSheet
                onAccept={() => usePreferences.setState({ disclaimerAcceptedAt: new Date().toISOString() })}
              />
            )}
          </ThemeProvider>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
