/** The palette, the text scale and the motion preference. */

import { useContext } from 'react';
import { AppearanceContext } from '../contexts/AppearanceContext';

export function useAppearance() {
  return useContext(AppearanceContext);
}
