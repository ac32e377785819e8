/** An icon on a tinted square. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, target, washOf, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'indigo' }: IconTileProps) {
  const { palette } = useAppearance();
  return (
    <View style={[styles.tile, { backgroundColor: washOf(palette, tone) }]}>
      <Icon name={icon} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: target.standard,
    height: target.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.row,
  },
});
