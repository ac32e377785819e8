/** The app's one header. Without a title it is the first screen's, with the mark and name. */

import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../hooks/useAppearance';
import { space, target } from '../../theme';
import { Brand } from './Brand';
import { Column } from './Column';
import { RoundButton } from './RoundButton';
import { Words } from './Words';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Where Back leads when there is no history, as after a reload. */
  parent?: Href;
  actions?: ReactNode;
}

export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function Header({ title, subtitle, parent = '/', actions }: HeaderProps) {
  const { palette } = useAppearance();
  // The back button takes the width of the actions, which keeps the title in the centre.
  const [sideWidth, setSideWidth] = useState<number>(target.standard);
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: palette.bar, borderColor: palette.rule, paddingTop: top },
      ]}
    >
      <View style={styles.content}>
        {title ? (
          <>
            <View style={{ minWidth: sideWidth }}>
              <RoundButton icon="chevron-back" label="Back" onPress={() => goBack(parent)} />
            </View>
            <Column fill>
              <Words role="heading" size="title" weight="600" numberOfLines={1} centred>
                {title}
              </Words>
              {subtitle ? (
                <Words size="caption" ink="faint" numberOfLines={1} centred>
                  {subtitle}
                </Words>
              ) : null}
            </Column>
          </>
        ) : (
          <View style={styles.brand}>
            <Brand />
          </View>
        )}
        <View
          style={styles.actions}
          onLayout={({ nativeEvent }) => setSideWidth(nativeEvent.layout.width || sideWidth)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: {
    minHeight: 59,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.snug,
  },
  brand: { flex: 1, paddingLeft: space.snug },
  actions: { minWidth: target.standard, flexDirection: 'row' },
});
