export type Tone = 'blue' | 'green' | 'orange' | 'pink' | 'purple' | 'neutral';

export interface ToneColors {
  /** Behind a picture, an icon or a badge. */
  background: string;
  /** Text and icons on `background` or on a card. */
  foreground: string;
  /** Bars and other shapes that carry no text. */
  solid: string;
}

export const lightColors = {
  backdropTop: '#DAE5F3',
  backdropMiddle: '#EAECF8',
  backdropBottom: '#EFE1DF',
  card: '#FFFFFF',
  /** A tile, field or button inside a card or sheet. */
  inset: '#F0F3FA',
  diagramSurface: '#FFFFFF',
  /** Light in both themes, because a dark part is hard to identify on a dark surface. */
  partSurface: '#F0F3FA',
  onPartSurface: '#14141F',
  note: '#FFF8DF',
  divider: '#E4E7EF',
  /** The outline of a field or checkbox. */
  outline: '#85858F',
  track: '#C5CFDF',
  scrim: 'rgba(14, 16, 28, 0.45)',
  text: '#14141F',
  textSecondary: '#5B5B68',
  accent: '#0369A1',
  accentMuted: '#8CC5E8',
  onAccent: '#FFFFFF',
  success: '#146C35',
  danger: '#B42318',
  favorite: '#D6336C',
  /** Takes the hero card's text colors, and stands out from it. */
  toast: '#1C1F2E',
  hero: '#0C3B5A',
  heroTrack: '#3B617A',
  heroAccent: '#7DD3FC',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C8E3F4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  backdropTop: '#0D1726',
  backdropMiddle: '#121425',
  backdropBottom: '#1B1520',
  card: '#212737',
  inset: '#30384D',
  diagramSurface: '#2A3145',
  partSurface: '#C9D1E0',
  onPartSurface: '#14141F',
  note: '#39321C',
  divider: '#343B4F',
  outline: '#8B93A8',
  track: '#414A63',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F4F5FA',
  textSecondary: '#B4BACB',
  accent: '#6CC6F7',
  accentMuted: '#3F7CA3',
  onAccent: '#06223A',
  success: '#5FD68B',
  danger: '#FF9B90',
  favorite: '#FF7AA6',
  toast: '#46506C',
  hero: '#11476B',
  heroTrack: '#3D6A88',
  heroAccent: '#7DD3FC',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C8E3F4',
};

export const lightTones: Record<Tone, ToneColors> = {
  blue: { background: '#E0F0FB', foreground: '#075985', solid: '#0284C7' },
  green: { background: '#E3F5E6', foreground: '#166534', solid: '#16A34A' },
  orange: { background: '#FDEBDD', foreground: '#9A3412', solid: '#EA580C' },
  pink: { background: '#FCE4EE', foreground: '#9D174D', solid: '#D6336C' },
  purple: { background: '#EDE7FD', foreground: '#5B21B6', solid: '#7C3AED' },
  neutral: { background: '#ECEEF5', foreground: '#4A4A57', solid: '#85858F' },
};

export const darkTones: Record<Tone, ToneColors> = {
  blue: { background: '#2A4663', foreground: '#B5E1FC', solid: '#4DB8F2' },
  green: { background: '#2A4B3E', foreground: '#A9EDC1', solid: '#4ACB7B' },
  orange: { background: '#57402F', foreground: '#FFD3B0', solid: '#FB923C' },
  pink: { background: '#582F44', foreground: '#FFC4DA', solid: '#FF7AA6' },
  purple: { background: '#433B69', foreground: '#DACEFF', solid: '#A78BFA' },
  neutral: { background: '#394159', foreground: '#D5D9E5', solid: '#8B93A8' },
};
