import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { focusManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { loadTranslations } from '@/lib/i18n';
import { startAlerts } from '@/src/features/alerts';
import { refreshSubscription } from '@/src/features/premium';
import { followConnectivity } from '@/services/connectivity';
import { loadStoredState } from '@/services/storedState';
import { startServiceWorker } from './serviceWorker';

void preventAutoHideAsync();
loadTranslations();
followConnectivity();
startAlerts();
if (Platform.OS === 'web' && !__DEV__) startServiceWorker();

/** True once the fonts and what the device has stored are loaded. One that fails does not hold up the rest. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const fonts = {
      Inter_400Regular,
      Inter_600SemiBold,
      Inter_700Bold,
      ...(FontAwesome.font as Record<string, number>),
    };
    void Promise.allSettled([loadAsync(fonts), loadStoredState(), refreshSubscription()]).then(() => {
      setReady(true);
      hide();
    });
    return focusManager.subscribe((focused) => {
      if (focused) void refreshSubscription();
    });
  }, []);
  return ready;
}
