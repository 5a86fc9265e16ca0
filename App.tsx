import { PortalProvider } from '@gorhom/portal';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from '@/components/shared/AppearanceProvider';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { ConfirmProvider } from '@/components/shared/overlay/ConfirmProvider';
import { ToastHost } from '@/components/shared/ToastHost';
import { DependenciesContext } from '@/hooks/useDependencies';
import { RootNavigator } from '@/navigation/RootNavigator';
import { WorkshopLoader } from '@/navigation/WorkshopLoader';
import { RecoveryScreen } from '@/screens/Recovery/RecoveryScreen';
import { FONT_ASSETS } from '@/theme/typography';
import type { AppDependencies } from '@/types/dependencies';

// The first screen hides the splash screen, so that no blank frame comes between them.
SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppearanceProvider>
            <DependenciesContext value={dependencies}>
              <WorkshopLoader>
                <Workshop />
              </WorkshopLoader>
              <ToastHost />
            </DependenciesContext>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Workshop(): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={(resetError) => <RecoveryScreen cause="render_failed" onRetry={resetError} />}
    >
      <PortalProvider shouldAddRootHost={false}>
        <ConfirmProvider>
          <RootNavigator />
        </ConfirmProvider>
      </PortalProvider>
    </ErrorBoundary>
  );
}
