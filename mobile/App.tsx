import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './components/app/CrashFallback';
import { SyncNoticeToasts } from './components/app/SyncNoticeToasts';
import { LiveNotificationToasts } from './components/live/LiveNotificationToasts';
import { ToastHost } from './components/ui';
import { useSession } from './hooks/data/useAuth';
import { ServicesProvider } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/createServices';
import { colors } from './theme';
import { fontAssets } from './theme/fontAssets';
import { navigationTheme, paperTheme } from './theme/libraryThemes';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashFallback} onError={() => SplashScreen.hide()}>
              <AppContent />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status } = useSession();

  // The splash screen stays until the session and any run are restored, so no other screen flashes.
  if (status === 'restoring' || !(areFontsLoaded || fontError)) return null;

  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <RootNavigator />
      <ToastHost />
      <SyncNoticeToasts />
      <LiveNotificationToasts />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
