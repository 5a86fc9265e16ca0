import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/shared/overlay/OverlayHost';
import { usePauseOnBackground } from '@/hooks/usePauseOnBackground';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useStyles } from '@/hooks/useStyles';
import { BlueprintDetailScreen } from '@/screens/BlueprintDetail/BlueprintDetailScreen';
import { BlueprintEditorScreen } from '@/screens/BlueprintEditor/BlueprintEditorScreen';
import { BuildCompleteScreen } from '@/screens/BuildComplete/BuildCompleteScreen';
import { BuildStepsScreen } from '@/screens/BuildSteps/BuildStepsScreen';
import { CategoryCollectionScreen } from '@/screens/CategoryCollection/CategoryCollectionScreen';
import { HistoryDetailScreen } from '@/screens/HistoryDetail/HistoryDetailScreen';
import { PartsChecklistScreen } from '@/screens/PartsChecklist/PartsChecklistScreen';
import { StepPreviewScreen } from '@/screens/StepPreview/StepPreviewScreen';
import type { RootStackParamList } from '@/types/navigation';

import { createNavigationTheme } from './navigationTheme';
import {
  renderBlueprintDetailLayout,
  renderHistoryDetailLayout,
  renderScreenLayout,
} from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const navigationTheme = useStyles(createNavigationTheme);
  const isMotionReduced = useReducedMotion();
  usePauseOnBackground(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={SplashScreen.hide}>
      <OverlayHost>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CategoryCollection" component={CategoryCollectionScreen} />
          <Stack.Screen name="PartsChecklist" component={PartsChecklistScreen} />
          {/* These screens have swipes of their own, so only the screen's edge goes back. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen
              name="BlueprintDetail"
              component={BlueprintDetailScreen}
              layout={renderBlueprintDetailLayout}
              // Pause and Save replace their screen with Detail when it isn't on the stack.
              options={{ animationTypeForReplace: 'pop' }}
            />
            <Stack.Screen name="BuildSteps" component={BuildStepsScreen} />
            <Stack.Screen name="StepPreview" component={StepPreviewScreen} />
          </Stack.Group>
          <Stack.Screen
            name="BuildComplete"
            component={BuildCompleteScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="HistoryDetail"
            component={HistoryDetailScreen}
            layout={renderHistoryDetailLayout}
          />
          <Stack.Screen name="BlueprintEditor" component={BlueprintEditorScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
