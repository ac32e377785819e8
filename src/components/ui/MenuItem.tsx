/** One action in a menu. */

import { StyleSheet } from 'react-native';
import { space, target } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface MenuItemProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  destructive?: boolean;
}

export function MenuItem({ icon, title, onPress, destructive }: MenuItemProps) {
  return (
    <Touch guarded label={title} onPress={onPress} style={styles.item}>
      <Icon name={icon} ink={destructive ? 'red' : 'indigo'} />
      <Words weight="500" ink={destructive ? 'red' : 'main'} style={styles.title}>
        {title}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: target.gloved, flexDirection: 'row', alignItems: 'center', gap: space.base },
  title: { flex: 1 },
});
