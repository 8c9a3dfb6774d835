export const lightColors = {
  background: '#F7F7FB',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#ECEBF4',
  border: '#E5E4EE',
  inputBorder: '#8B89A1',
  text: '#17152B',
  textSecondary: '#615F75',
  primary: '#1D1283',
  destructive: '#B42318',
  brand: '#1D1283',
  brandTint: '#E9E6FB',
  accent: '#CC045A',
  accentTint: '#FDE7F0',
  workshop: '#0B6478',
  workshopTint: '#DFF4F7',
  success: '#0B7245',
  successTint: '#E2F6EC',
  warning: '#8A4B00',
  warningTint: '#FFF1D6',
  danger: '#B42318',
  dangerTint: '#FEECEB',
  toast: '#17152B',
  toastAction: '#FF8FBC',
  white: '#FFFFFF',
  navy: '#1D1283',
  scrim: 'rgba(13, 11, 30, 0.55)',
  translucentWhite: 'rgba(255, 255, 255, 0.3)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0D0B1E',
  surface: '#1A1731',
  raised: '#3A3563',
  fill: '#252142',
  border: '#2C284A',
  inputBorder: '#726E96',
  text: '#F4F3FA',
  textSecondary: '#A7A4C0',
  primary: '#5B4BE0',
  destructive: '#C8372B',
  brand: '#B9B0FF',
  brandTint: '#2A2460',
  accent: '#FF6FA8',
  accentTint: '#43142C',
  workshop: '#6FD6E8',
  workshopTint: '#10343D',
  success: '#5FDBA0',
  successTint: '#12352A',
  warning: '#FFC670',
  warningTint: '#3D2B0E',
  danger: '#FF9A8F',
  dangerTint: '#461A18',
  toast: '#38335F',
  scrim: 'rgba(5, 4, 14, 0.65)',
};

export const tones = {
  neutral: { foreground: 'text', background: 'fill' },
  brand: { foreground: 'brand', background: 'brandTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  workshop: { foreground: 'workshop', background: 'workshopTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export const brandGradient = ['#4C1DB5', '#E30464'] as const;

export const coverGradients = {
  talk: ['#1D1283', '#6D28D9', '#E30464'],
  workshop: ['#0B1B5E', '#0E6BA8', '#14B8A6'],
  social: ['#7A0B4B', '#E30464', '#FB923C'],
} as const;

export const coverScrimGradient = [
  'rgba(13, 11, 30, 0.6)',
  'rgba(13, 11, 30, 0.3)',
  'rgba(13, 11, 30, 0)',
] as const;

export const avatarGradients = [
  ['#4338CA', '#7C3AED'],
  ['#BE185D', '#E11D48'],
  ['#1D4ED8', '#4F46E5'],
  ['#B45309', '#C2410C'],
  ['#0F766E', '#0E7490'],
  ['#7E22CE', '#BE185D'],
] as const;
