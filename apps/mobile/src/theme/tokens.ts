// Every colour, size and text style of the app.
import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { small: 8, medium: 16, large: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;

/** Keeps content at a readable width on a tablet. */
export const readable = { width: '100%', maxWidth: 680, alignSelf: 'center' } satisfies ViewStyle;

export const typeface = {
  display: 'Fredoka_600SemiBold',
  regular: 'NunitoSans_400Regular',
  italic: 'NunitoSans_400Regular_Italic',
  bold: 'NunitoSans_700Bold',
  code: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const textStyles = {
  score: { fontFamily: typeface.display, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: typeface.display, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: typeface.display, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: typeface.display, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: typeface.display, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: typeface.bold, fontSize: 19, lineHeight: 27 },
  reading: { fontFamily: typeface.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 23 },
  note: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: typeface.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

const HUES = {
  violet: { pale: '#ede9fe', soft: '#c4b5fd', base: '#8b5cf6', deep: '#7c3aed', lip: '#5b21b6' },
  emerald: { pale: '#d9fae8', soft: '#6ee7b7', base: '#10b981', deep: '#047857', lip: '#064e3b' },
  rose: { pale: '#ffe4e6', soft: '#fda4af', base: '#f43f5e', deep: '#be123c', lip: '#881337' },
  amber: { pale: '#fef5d0', soft: '#fcd34d', base: '#f59e0b', deep: '#b45309', lip: '#78350f' },
  sky: { pale: '#e0f2fe', soft: '#7dd3fc', base: '#0ea5e9', deep: '#0369a1', lip: '#0c4a6e' },
  pink: { pale: '#fce7f3', soft: '#f9a8d4', base: '#ec4899', deep: '#9d174d', lip: '#6b1035' },
};
export type Hue = keyof typeof HUES;

export interface Swatch {
  /** Outlines and decoration; never under text. */
  base: string;
  /** A fill that carries white text. */
  deep: string;
  /** The darker edge under a raised button. */
  lip: string;
  /** A quiet fill that carries the page's text colours. */
  tint: string;
  /** This hue as text on the page, a panel or its own tint. */
  ink: string;
}

export interface Palette extends Record<Hue, Swatch> {
  dark: boolean;
  page: string;
  panel: string;
  /** An opaque panel, for what lies over other content. */
  raised: string;
  border: string;
  /** The empty part of a bar, or a control that is off. */
  track: string;
  text: string;
  secondary: string;
  muted: string;
  highlight: string;
  /** The far end of the welcome gradient. */
  glow: string;
  onDeep: string;
  gloss: string;
  shade: string;
  scrim: string;
}

function swatches(dark: boolean): Record<Hue, Swatch> {
  const entries = Object.entries(HUES).map(([hue, { pale, soft, base, deep, lip }]) => [
    hue,
    { base, deep, lip, tint: dark ? `${base}29` : pale, ink: dark ? soft : deep },
  ]);
  return Object.fromEntries(entries);
}

const OVERLAYS = {
  onDeep: '#ffffff',
  gloss: 'rgba(255, 255, 255, 0.1)',
  shade: 'rgba(0, 0, 0, 0.14)',
  scrim: 'rgba(12, 10, 10, 0.6)',
};

export const DAY: Palette = {
  ...swatches(false),
  ...OVERLAYS,
  dark: false,
  page: '#fcfded',
  panel: '#ffffff',
  raised: '#ffffff',
  border: '#dfe0cc',
  track: '#eeefdc',
  text: '#1f2937',
  secondary: '#4b5563',
  muted: '#6b7280',
  highlight: '#fde68a',
  glow: '#c4b5fd',
};

export const NIGHT: Palette = {
  ...swatches(true),
  ...OVERLAYS,
  dark: true,
  page: '#171515',
  panel: 'rgba(255, 255, 255, 0.08)',
  raised: '#242222',
  border: 'rgba(255, 255, 255, 0.16)',
  track: 'rgba(255, 255, 255, 0.12)',
  text: '#fcfded',
  secondary: '#d1d5db',
  muted: '#9ca3af',
  highlight: '#6b4a0c',
  glow: '#3b1a78',
};
