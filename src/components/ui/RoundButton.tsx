/** A button that is only an icon. */

import { StyleSheet } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, FLOATING_SHADOW, target } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'plain' | 'outlined' | 'floating';
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, look = 'plain', disabled }: RoundButtonProps) {
  const { palette } = useAppearance();
  const colours = {
    plain: undefined,
    outlined: { backgroundColor: palette.card, borderColor: palette.edge },
    floating: { backgroundColor: palette.fill },
  };
  return (
    <Touch
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, styles[look], colours[look], disabled && styles.disabled]}
    >
      <Icon name={icon} ink={look === 'floating' ? 'onFill' : 'main'} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  plain: { width: target.standard, height: target.standard },
  outlined: { width: target.gloved, height: target.gloved, borderWidth: 1 },
  floating: { width: target.gloved, height: target.gloved, boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.35 },
});
