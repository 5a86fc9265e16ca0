import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

// One family per weight: Android falls back to the system font when `fontWeight` is set.
export const FONT_ASSETS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_800ExtraBold,
};

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const typography = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.extraBold, fontSize: 16, lineHeight: 22 },
  step: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 25 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.extraBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text follows the system font size up to this factor, at which every layout still holds. */
export const MAX_FONT_SCALE = 2;

/** For titles and fixed bars, which iOS and Android also scale less than body text. */
export const MAX_TITLE_FONT_SCALE = 1.35;
