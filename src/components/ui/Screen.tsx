/** The frame of every screen: header, banner, body and footer, clear of the insets and keyboard. */

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../hooks/useAppearance';
import { space, span } from '../../theme';
import { Header, type HeaderProps } from './Header';
import { Toast } from './Toast';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  banner?: ReactNode;
  /** Stays in view under the body. */
  footer?: ReactNode;
  /** Floats over the body's lower right corner. */
  floating?: ReactNode;
}

export function Screen({ children, banner, footer, floating, ...header }: ScreenProps) {
  const { palette } = useAppearance();
  const { left, right, bottom } = useSafeAreaInsets();
  const inView = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: palette.page, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Header {...header} />
      {banner}
      <View role="main" style={[styles.fill, !footer && { marginBottom: bottom }]}>
        {children}
        <View style={[styles.overlay, floating ? styles.besideFloating : undefined]}>
          {inView && <Toast />}
          {floating}
        </View>
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: palette.bar, borderColor: palette.rule, paddingBottom: bottom },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: space.base,
    right: space.base,
    bottom: space.snug,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.snug,
    pointerEvents: 'box-none',
  },
  besideFloating: { right: space.wide, bottom: space.wide },
  footer: { alignItems: 'center', borderTopWidth: 1 },
  footerContent: {
    width: '100%',
    maxWidth: span.column,
    gap: space.snug,
    paddingHorizontal: space.base,
    paddingVertical: space.snug,
  },
});
