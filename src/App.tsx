import Ionicons from '@expo/vector-icons/Ionicons';
import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ToastHost';
import { AppContext, useAppState } from './context/AppContext';
import { BillingContext } from './context/BillingContext';
import { ThemeProvider } from './context/ThemeProvider';
import type { Device } from './device/types';
import { t } from './locales';
import type { NavigationRef } from './navigation/MainNavigator';
import { RootView } from './navigation/RootView';
import type { StackParams } from './navigation/types';
import { CrashScreen } from './screens/system/CrashScreen';
import type { Billing } from './services/billing';
import { AppController } from './store/appController';
import { FONT_FILES } from './theme/tokens';
import { describeError, showErrorToast, showToast } from './utils/feedback';

export interface AppDependencies {
  apiUrl: string;
  device: Device;
  billing?: Billing;
}

export interface AppInstance {
  App: ComponentType;
  controller: AppController;
  navigationRef: NavigationContainerRefWithCurrent<StackParams>;
}

/** Builds the app on the given dependencies, and starts reading the stored data. */
export function createApp({ apiUrl, device, billing }: AppDependencies): AppInstance {
  const navigationRef = createNavigationContainerRef<StackParams>();
  const controller = new AppController({
    apiUrl,
    device,
    onWriteRejected: (error) =>
      showToast('error', t('sync.notSaved', { reason: describeError(error) })),
    onReceiptRejected: (error) =>
      showToast('error', t('receipts.rejected', { reason: describeError(error) })),
    onSessionEnded: showErrorToast,
  });
  void preventAutoHideAsync();
  void controller.start();

  function App(): ReactElement {
    return (
      <AppContext value={controller}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <BillingContext value={billing ?? null}>
                  <AppContent navigationRef={navigationRef} />
                </BillingContext>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  }
  return { App, controller, navigationRef };
}

function AppContent({ navigationRef }: { navigationRef: NavigationRef }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const isStarting = useAppState((state) => state.status === 'starting');
  const drafts = useAppState((state) => state.session?.drafts);
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  const recoverDrafts = (): void =>
    void drafts
      ?.recoverFromCrash()
      .catch((error: unknown) => console.error('Closing the drafts failed', error));
  return (
    <>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={recoverDrafts}>
        <RootView navigationRef={navigationRef} />
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
