/** The active palette, text scale and motion preference. */

import { createContext } from 'react';
import { PALETTES } from '../theme';

export const AppearanceContext = createContext({
  palette: PALETTES.light,
  textScale: 1,
  reducedMotion: false,
});
