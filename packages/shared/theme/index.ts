// Design tokens. Every text colour has a contrast of at least 4.5 on the grounds it is used on.

/** `fill` is for bars and marks, `tint` for a ground, `ink` for text on that ground or on a card. */
export type Tone = { fill: string; tint: string; ink: string };
export type ToneName = 'brand' | 'good' | 'warn' | 'bad' | 'plain';

export type Palette = {
  ground: string;
  washes: readonly [top: string, bottom: string];
  /** Frosted: the ground shows through. */
  card: string;
  /** Opaque, for what floats over other content. */
  sheet: string;
  hairline: string;
  /** The edge of a control. */
  outline: string;
  track: string;
  shadow: string;
  scrim: string;
  text: string;
  textSoft: string;
  highlight: string;
  tones: Record<ToneName, Tone>;
};

export const LIGHT: Palette = {
  ground: '#fcfded',
  washes: ['#ddd6fe', '#fdecae'],
  card: 'rgba(255,255,255,0.66)',
  sheet: '#ffffff',
  hairline: 'rgba(31,41,55,0.09)',
  outline: 'rgba(31,41,55,0.18)',
  track: 'rgba(31,41,55,0.12)',
  shadow: '0 6px 20px rgba(76,29,149,0.08)',
  scrim: 'rgba(23,21,21,0.45)',
  text: '#1f2937',
  textSoft: '#4b5563',
  highlight: '#fde68a',
  tones: {
    brand: { fill: '#7c3aed', tint: '#ede9fe', ink: '#6d28d9' },
    good: { fill: '#10b981', tint: '#d1fae5', ink: '#047857' },
    warn: { fill: '#f59e0b', tint: '#fef3c7', ink: '#92400e' },
    bad: { fill: '#f43f5e', tint: '#ffe4e6', ink: '#be123c' },
    plain: { fill: '#9ca3af', tint: '#f3f4f6', ink: '#1f2937' },
  },
};

export const DARK: Palette = {
  ground: '#171515',
  washes: ['#35195f', '#40200f'],
  card: 'rgba(255,255,255,0.07)',
  sheet: '#2a2730',
  hairline: 'rgba(255,255,255,0.12)',
  outline: 'rgba(255,255,255,0.24)',
  track: 'rgba(255,255,255,0.16)',
  shadow: '0 6px 20px rgba(0,0,0,0.25)',
  scrim: 'rgba(0,0,0,0.6)',
  text: '#fcfded',
  textSoft: '#d1d5db',
  highlight: '#78350f',
  tones: {
    brand: { fill: '#a78bfa', tint: '#3b2a6b', ink: '#c4b5fd' },
    good: { fill: '#10b981', tint: '#064e3b', ink: '#6ee7b7' },
    warn: { fill: '#f59e0b', tint: '#5a2d0c', ink: '#fcd34d' },
    bad: { fill: '#f43f5e', tint: '#6b1229', ink: '#fda4af' },
    plain: { fill: '#9ca3af', tint: '#3a3740', ink: '#fcfded' },
  },
};

/** Solid colours that carry white text in both themes: a face and its darker rim, or the ends of a gradient. */
export const SOLIDS = {
  violet: ['#7c3aed', '#5b21b6'],
  sky: ['#0369a1', '#075985'],
  pink: ['#be185d', '#831843'],
  emerald: ['#047857', '#065f46'],
  rose: ['#be123c', '#881337'],
} as const;
export type SolidName = keyof typeof SOLIDS;
export const ON_SOLID = '#ffffff';
export const BAR_GRADIENT = ['#a78bfa', '#7c3aed'] as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 12, control: 16, card: 24, pill: 999 } as const;
/** The least side of anything that can be tapped. */
export const TARGET = 44;
/** Content stops growing here on tablets. */
export const COLUMN = 560;
