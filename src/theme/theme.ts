import type { Category, Difficulty } from '@/types/records';

import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneColors,
} from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radii = { small: 8, inset: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_POINTS = 44;
export const MAX_CONTENT_WIDTH_POINTS = 680;

export const CATEGORY_TONES: Record<Category, Tone> = {
  vehicles: 'orange',
  architecture: 'blue',
  robots: 'purple',
  micro: 'green',
};

export const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  beginner: 'green',
  intermediate: 'blue',
  advanced: 'orange',
  expert: 'pink',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** A `boxShadow`. Android 8 and below draw none, so no layout depends on it. */
  shadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadow: '0 2px 10px rgba(20, 20, 31, 0.07)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadow: '0 2px 10px rgba(0, 0, 0, 0.3)',
};
