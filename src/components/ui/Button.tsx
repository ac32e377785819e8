/** A labelled button. */

import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target, type Ink, type Palette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

export type ButtonLook = 'filled' | 'outlined' | 'plain' | 'destructive';

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** For a screen reader, where the title needs its surroundings to make sense. */
  label?: string;
  look?: ButtonLook;
  icon?: IconName;
  /** 56 high, for the actions that are done in gloves. */
  large?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

const LOOKS: Record<
  ButtonLook | 'disabled',
  { ink: Ink; ground?: keyof Palette; border?: keyof Palette }
> = {
  filled: { ink: 'onFill', ground: 'fill', border: 'fill' },
  outlined: { ink: 'indigo', ground: 'card', border: 'edge' },
  plain: { ink: 'indigo' },
  destructive: { ink: 'red', ground: 'redWash', border: 'red' },
  disabled: { ink: 'faint', ground: 'well', border: 'rule' },
};

export function Button({
  title,
  onPress,
  label = title,
  look = 'filled',
  icon,
  large,
  grow,
  disabled,
  busy,
}: ButtonProps) {
  const { palette } = useAppearance();
  const { ink, ground, border } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touch
      guarded
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[
        styles.button,
        large && styles.large,
        grow && styles.grow,
        ground && border && { backgroundColor: palette[ground], borderColor: palette[border] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} ink={ink} />
      )}
      <Words size={large ? 'title' : 'body'} weight="600" ink={ink} centred style={styles.title}>
        {title}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: target.standard,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: target.gloved },
  grow: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
