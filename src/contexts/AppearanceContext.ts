/** The palette and text scale in force. */

import { createContext } from 'react';
import { PALETTES } from '../theme';

export const AppearanceContext = createContext({ palette: PALETTES.light, textScale: 1 });
