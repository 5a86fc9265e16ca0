import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { ReducedMotionContext } from '@/hooks/useReducedMotion';
import { ThemeContext } from '@/hooks/useTheme';
import { darkTheme, lightTheme } from '@/theme/theme';

/** Follows the system's dark mode and reduced motion settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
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
      <ReducedMotionContext value={isMotionReduced}>
        <StatusBar style="auto" />
        {children}
      </ReducedMotionContext>
    </ThemeContext>
  );
}
