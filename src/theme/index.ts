export {
  corner,
  FLOATING_SHADOW,
  lineOf,
  MOTION_MS,
  space,
  span,
  target,
  TEXT_SCALES,
  typeSize,
  type TypeSize,
} from './measures';
export { FIXED, PALETTES, washOf, type Ink, type Palette, type Tone } from './palettes';
