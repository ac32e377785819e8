import { expect, test } from 'vitest';
import { PALETTES } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['main', 'secondary', 'faint', 'indigo', 'red', 'amber', 'green'];
const SURFACES = ['page', 'card', 'bar', 'well', 'indigoWash', 'redWash', 'amberWash', 'greenWash'];

test.each(Object.entries(PALETTES))('%s text reaches 7:1 on every surface', (_name, palette) => {
  const pairs = [
    ...INKS.flatMap((ink) => SURFACES.map((surface) => [ink, surface])),
    ['onFill', 'fill'],
  ];
  expect(pairs.filter(([ink, surface]) => contrast(palette[ink], palette[surface]) < 7)).toEqual(
    [],
  );
});
