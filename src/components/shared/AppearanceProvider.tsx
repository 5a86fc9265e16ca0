import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { ReducedMotionContext } from '@/hooks/useReducedMotion';
import { createScreenLayout, ScreenLayoutContext } from '@/hooks/useScreenLayout';
import { ThemeContext } from '@/hooks/useTheme';
import { darkTheme, lightTheme } from '@/theme/theme';

/** Follows the window's size and the system's dark mode, font size and reduced motion settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const windowSize = useWindowDimensions();
  const screenLayout = useMemo(() => createScreenLayout(windowSize), [windowSize]);
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={theme}>
      <ScreenLayoutContext value={screenLayout}>
        <ReducedMotionContext value={isMotionReduced}>
          <StatusBar style="auto" />
          {children}
        </ReducedMotionContext>
      </ScreenLayoutContext>
    </ThemeContext>
  );
}
