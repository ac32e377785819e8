/** A small outlined pill: a one-tap value, or without `onPress` a plain label. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface ChipProps {
  title: string;
  label?: string;
  icon?: IconName;
  chosen?: boolean;
  onPress?: () => void;
}

export function Chip({ title, label = title, icon, chosen, onPress }: ChipProps) {
  const { palette } = useAppearance();
  const ink = chosen ? 'onFill' : 'indigo';
  const look = [
    styles.chip,
    { borderColor: palette.indigo, backgroundColor: palette[chosen ? 'fill' : 'indigoWash'] },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Words size="detail" weight="600" ink={ink}>
        {title}
      </Words>
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touch guarded label={label} onPress={onPress} style={[look, styles.tappable]}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.base,
    paddingVertical: space.snug,
    borderWidth: 1,
    borderRadius: corner.round,
  },
  tappable: { minHeight: target.standard },
});
