/** Up to four large characters on a tinted tile. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target, typeSize } from '../../theme';
import { Words } from './Words';

interface NumberTileProps {
  text: string;
  size?: 'plate' | 'heading' | 'headline';
}

export function NumberTile({ text, size = 'plate' }: NumberTileProps) {
  const { palette, textScale } = useAppearance();
  const look = { backgroundColor: palette.indigoWash, minWidth: typeSize[size] * textScale * 2.6 };
  return (
    <View style={[styles.tile, look]}>
      <Words size={size} weight="700" ink="indigo">
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: target.standard,
    padding: space.tight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.row,
  },
});
