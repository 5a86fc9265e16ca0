import type { Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '@/theme/theme';
import { fontFamilies } from '@/theme/typography';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.backdropMiddle,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.favorite,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}
