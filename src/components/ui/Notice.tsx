/** A tinted box that tells of something, with room for what to do about it. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, washOf, type Tone } from '../../theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function Notice({ tone, icon, title, body, children }: NoticeProps) {
  const { palette } = useAppearance();
  return (
    <View
      style={[styles.notice, { backgroundColor: washOf(palette, tone), borderColor: palette.rule }]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={22} ink={tone} />
        <Column fill gap="tight">
          <Words weight="600" ink={tone}>
            {title}
          </Words>
          {body ? (
            <Words size="detail" ink="secondary">
              {body}
            </Words>
          ) : null}
        </Column>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.base, gap: space.snug, borderWidth: 1, borderRadius: corner.row },
  message: { flexDirection: 'row', gap: space.snug },
});
