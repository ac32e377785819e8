/** The light and dark colours. Every ink reaches 7:1 on every surface, for use in the sun. */

const light = {
  page: '#ffffff',
  card: '#ffffff',
  bar: '#f8f8fd',
  well: '#f0f0f8',
  rule: '#c7cad6',
  edge: '#6b7280',
  scrim: '#0a0b1480',
  fill: '#4338ca',
  onFill: '#ffffff',
  main: '#1a1b2e',
  secondary: '#374151',
  faint: '#454e5c',
  indigo: '#3730a3',
  indigoWash: '#ecedfd',
  red: '#991b1b',
  redWash: '#fef2f2',
  amber: '#78350f',
  amberWash: '#fef3c7',
  green: '#14532d',
  greenWash: '#dcfce7',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0a0b14',
  card: '#0d0e18',
  bar: '#111320',
  well: '#1a1d2e',
  rule: '#2f3354',
  edge: '#64748b',
  scrim: '#000000b3',
  fill: '#a5b4fc',
  onFill: '#0a0b14',
  main: '#e2e8f0',
  secondary: '#cbd5e1',
  faint: '#a7b4c5',
  indigo: '#a5b4fc',
  indigoWash: '#171935',
  red: '#fca5a5',
  redWash: '#2e1a22',
  amber: '#fbbf24',
  amberWash: '#2e2616',
  green: '#34d399',
  greenWash: '#0b2524',
};

export const PALETTES = { light, dark };

/** The same in both themes: the mark, QR codes, and what is drawn over the camera. */
export const FIXED = { brand: '#6366f1', white: '#ffffff', black: '#000000' };

export type Tone = 'faint' | 'indigo' | 'red' | 'amber' | 'green';
export type Ink = Tone | 'main' | 'secondary' | 'onFill';

export function washOf(palette: Palette, tone: Tone): string {
  return tone === 'faint' ? palette.well : palette[`${tone}Wash`];
}
