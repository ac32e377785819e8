/** An outline icon. It is decoration, so whatever holds it carries the label. */

import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppearance } from '../../hooks/useAppearance';
import type { Ink } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

export function Icon({ name, size = 24, ink = 'secondary' }: IconProps) {
  const { palette } = useAppearance();
  return <Ionicons name={name} size={size} color={palette[ink]} aria-hidden />;
}
