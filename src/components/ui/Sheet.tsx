/**
 * A menu or dialog, open for as long as it is rendered: a bottom sheet on a phone and a card on a
 * tablet. iOS can't open one while closing another, so a flow of steps changes one sheet's content.
 */

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../hooks/useAppearance';
import { useLayout } from '../../hooks/useLayout';
import { useShownToast } from '../../hooks/useToasts';
import { corner, FLOATING_SHADOW, space, span } from '../../theme';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { Toast } from './Toast';
import { Touch } from './Touch';
import { Words } from './Words';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** On a tablet, hangs from the header's right-hand buttons. */
  anchored?: boolean;
}

export function Sheet({ title, onClose, children, anchored }: SheetProps) {
  const { palette, reducedMotion } = useAppearance();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  // The screen's own toast is behind the sheet, and a failure must be seen.
  const hasFailure = useShownToast()?.failed;
  const tabletPlace = anchored ? styles.underHeader : styles.centre;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          isTablet && tabletPlace,
          { backgroundColor: palette.scrim, paddingTop: insets.top + space.vast },
        ]}
      >
        <Touch
          label="Backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isTablet ? styles.card : { paddingBottom: insets.bottom },
            { backgroundColor: palette.bar, borderColor: palette.rule },
          ]}
        >
          <View style={styles.top}>
            <Words role="heading" size="title" weight="600" style={styles.title}>
              {title}
            </Words>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {hasFailure && (
            <Row style={styles.content}>
              <Toast />
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', alignItems: 'center' },
  underHeader: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  card: { width: span.dialog, margin: space.base, borderRadius: corner.sheet },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.snug, paddingLeft: space.base },
  title: { flex: 1 },
  content: { gap: space.base, padding: space.base, paddingTop: 0 },
});
