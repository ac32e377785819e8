/** A full-width strip under the header. A screen reader says it when it appears or changes. */

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { space, target, washOf } from '../../theme';
import type { Status } from './Badge';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface BannerProps extends Status {
  onPress: () => void;
}

export function Banner({ icon, word, tone, onPress }: BannerProps) {
  const { palette } = useAppearance();
  return (
    <View {...useAnnouncement(word)}>
      <Touch
        label={word}
        onPress={onPress}
        style={[
          styles.banner,
          { backgroundColor: washOf(palette, tone), borderColor: palette.rule },
        ]}
      >
        <Icon name={icon} size={20} ink={tone} />
        <Words size="detail" weight="600" ink={tone} numberOfLines={2} style={styles.words}>
          {word}
        </Words>
        <Icon name="chevron-forward" size={16} ink={tone} />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: target.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.base,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
