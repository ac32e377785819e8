/** What a screen shows when it has nothing else: why, and what to do next. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, span } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface GuidanceProps {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

export function Guidance({ icon, title, body, children }: GuidanceProps) {
  return (
    <View style={styles.guidance}>
      <Icon name={icon} size={48} ink="faint" />
      <Words size="title" weight="600" centred>
        {title}
      </Words>
      <Words size="detail" ink="faint" centred style={styles.body}>
        {body}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    padding: space.wide,
  },
  body: { maxWidth: span.dialog, marginBottom: space.snug },
});
