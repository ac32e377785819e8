/** A status as an icon, a word and a colour. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, washOf, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface Status {
  icon: IconName;
  word: string;
  tone: Tone;
}

interface BadgeProps extends Status {
  /** Smaller and with no ground, for inside a row. */
  bare?: boolean;
}

export function Badge({ icon, word, tone, bare }: BadgeProps) {
  const { palette } = useAppearance();
  return (
    <View
      style={[styles.badge, !bare && [styles.washed, { backgroundColor: washOf(palette, tone) }]]}
    >
      <Icon name={icon} size={16} ink={tone} />
      <Words
        size={bare ? 'caption' : 'detail'}
        weight={tone === 'faint' ? '400' : '600'}
        ink={tone}
        numberOfLines={1}
        style={styles.word}
      >
        {word}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
  },
  washed: {
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderRadius: corner.badge,
  },
  word: { flexShrink: 1 },
});
