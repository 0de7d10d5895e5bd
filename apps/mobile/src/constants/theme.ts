import { Platform } from 'react-native';

export type Tone = 'brand' | 'positive' | 'caution' | 'negative' | 'info' | 'transfer' | 'neutral';

/** `ink` passes 4.5:1 on page, card and its own `tint`. `bright` is for bars and lines only. */
interface Shades {
  ink: string;
  tint: string;
  bright: string;
}

const shades = (ink: string, tint: string, bright = ink): Shades => ({ ink, tint, bright });

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  text: '#111827',
  muted: '#5B6472',
  border: '#E5E7EB',
  fieldBorder: '#8A93A1',
  band: '#2563EB',
  bandButton: '#1E40AF',
  onBand: '#FFFFFF',
  /** Text on a fill of any tone's `ink`. */
  onInk: '#FFFFFF',
  brand: shades('#2563EB', '#EBF4FF', '#3B82F6'),
  positive: shades('#15803D', '#E7F7EF', '#22C55E'),
  caution: shades('#B45309', '#FFFAEB', '#F59E0B'),
  negative: shades('#C81E1E', '#FFF2F2', '#EF4444'),
  info: shades('#0E7490', '#E6F8FB', '#06B6D4'),
  transfer: shades('#7C3AED', '#F3EEFE', '#8B5CF6'),
  neutral: shades('#4B5563', '#F3F4F6', '#9CA3AF'),
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  inset: '#162033',
  text: '#F8FAFC',
  muted: '#B0BCCE',
  border: '#334155',
  fieldBorder: '#71819A',
  band: '#1E40AF',
  bandButton: '#172E7C',
  onBand: '#FFFFFF',
  onInk: '#0F172A',
  brand: shades('#7DB5FB', '#1B3266', '#60A5FA'),
  positive: shades('#4ADE80', '#14402E'),
  caution: shades('#FBBF24', '#3F2D12'),
  negative: shades('#F98A8A', '#481C24', '#F87171'),
  info: shades('#22D3EE', '#123C4C'),
  transfer: shades('#B9A3FB', '#32285F', '#A78BFA'),
  neutral: shades('#CBD5E1', '#334155', '#94A3B8'),
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 4, md: 8, lg: 12, xl: 16, full: 999 } as const;
export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.15)',
} as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 480;

// The web draws at once in the system's face, and swaps Inter in when it arrives.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  bold: family('Inter_600SemiBold'),
};

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  section: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fonts.bold },
  amount: { fontSize: 24, lineHeight: 30, fontFamily: fonts.bold },
  figure: { fontSize: 30, lineHeight: 38, fontFamily: fonts.bold },
} as const;
