// The design tokens. Tailwind classes (bg-card, text-textMuted) and the Paper theme both read them.

const lightPalette = {
  background: '#FFFFFF',
  card: '#F8F8F8',
  fill: '#F2F2F2',
  accentTint: '#FFF5EC',
  text: '#282C3F',
  textSecondary: '#3D4152',
  textMuted: '#6A6D7C',
  accent: '#FC8019',
  onAccent: '#282C3F',
  accentBorder: '#E06703',
  accentText: '#B25202',
  onAccentText: '#FFFFFF',
  outline: '#878A9A',
  divider: '#E6E6E6',
  success: '#287D4A',
  danger: '#D60000',
  warning: '#976300',
  info: '#1E72AA',
  onStatus: '#FFFFFF',
  scrim: '#00000099',
  overlayText: '#FFFFFF',
  viewerBackground: '#000000',
  neutralTint: '#E6E6E6',
  infoTint: '#E8F4FB',
  successTint: '#E7F7EE',
  warningTint: '#FFF4DE',
  dangerTint: '#FFE5E5',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  background: '#121212',
  card: '#1E1E1E',
  fill: '#292929',
  accentTint: '#3D2C1D',
  text: '#E6E6E6',
  textSecondary: '#CCCCCC',
  textMuted: '#AAAAAA',
  accent: '#FC8019',
  onAccent: '#282C3F',
  accentBorder: '#FC8019',
  accentText: '#FC8019',
  onAccentText: '#121212',
  outline: '#7A7E8E',
  divider: '#333333',
  success: '#48C479',
  danger: '#FF6B6B',
  warning: '#FFA700',
  info: '#69B1FF',
  onStatus: '#121212',
  scrim: '#00000099',
  overlayText: '#FFFFFF',
  viewerBackground: '#000000',
  neutralTint: '#333333',
  infoTint: '#223440',
  successTint: '#263C2E',
  warningTint: '#463719',
  dangerTint: '#462323',
};

export const palettes = { light: lightPalette, dark: darkPalette };

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const GUTTER = 20;
export const CARD_RADIUS = 16;
