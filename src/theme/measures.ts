/** Every size that the interface uses. */

export const space = { tight: 4, snug: 8, base: 16, wide: 24, broad: 32, vast: 48 } as const;

export const corner = { badge: 4, row: 8, card: 12, sheet: 16, round: 999 } as const;

export const typeSize = {
  caption: 12,
  detail: 14,
  body: 16,
  title: 18,
  plate: 22,
  heading: 26,
  headline: 36,
  giant: 48,
} as const;

export type TypeSize = keyof typeof typeSize;

export function lineOf(size: TypeSize): number {
  return Math.round(typeSize[size] * (typeSize[size] > typeSize.title ? 1.2 : 1.35));
}

export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 } as const;

export const target = { standard: 48, gloved: 56 } as const;

export const span = { dialog: 400, twoTiles: 500, column: 700, tablet: 768 } as const;

export const MOTION_MS = 200;

export const FLOATING_SHADOW = '0 4px 16px rgba(10, 11, 20, 0.28)';
