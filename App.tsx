import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, hideToast, Loading } from './src/components';
import { DeviceContext } from './src/contexts/DeviceContext';
import type { Device } from './src/device/types';
import { RootNavigator } from './src/navigation/RootNavigator';
import { connectClient } from './src/services/client';
import { ServerDataProvider } from './src/services/ServerDataProvider';
import { restoreSession, useSession } from './src/stores/session.store';
import { colors, fontFiles } from './src/theme';

export interface AppParts {
  device: Device;
  apiUrl: string | undefined;
}

/** Builds the app from the parts that an entry point hands in. */
export function createApp({ device, apiUrl }: AppParts): ComponentType {
  if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to your Bunting server's address, and build again.");
  connectClient(apiUrl);

  return function App(): ReactNode {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const isRestored = useSession((session) => session.isRestored);
    const isSignedOut = useSession((session) => session.isRestored && session.token === null);
    useEffect(() => restoreSession(device.tokenStorage), []);
    useEffect(() => {
      if (!isSignedOut) return;
      // These name tasks and events, which the next person must not see.
      hideToast();
      void device.notifications.dismissAll();
    }, [isSignedOut]);

    return (
      <GestureHandlerRootView style={styles.app}>
        <SafeAreaProvider>
          <CrashBoundary>
            <DeviceContext value={device}>
              {isRestored && (fontsLoaded || fontError) ? (
                <ServerDataProvider fallback={<Loading />}>
                  <RootNavigator />
                </ServerDataProvider>
              ) : (
                <Loading />
              )}
            </DeviceContext>
          </CrashBoundary>
          <StatusBar style="dark" />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
