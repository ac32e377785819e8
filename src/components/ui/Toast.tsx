/** The passing message at the foot of a screen, with Undo where there is one. */

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { useShownToast, useToasts } from '../../hooks/useToasts';
import { corner, FLOATING_SHADOW, space, span, target } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Words } from './Words';

export function Toast() {
  const { palette } = useAppearance();
  const { dismiss } = useToasts();
  const toast = useShownToast();
  const announced = useAnnouncement(toast?.message);

  function undo() {
    dismiss();
    toast?.undo?.();
  }

  const colours = toast?.failed
    ? { backgroundColor: palette.redWash, borderColor: palette.red }
    : { backgroundColor: palette.bar, borderColor: palette.edge };
  return (
    <View style={styles.slot} {...announced}>
      {toast && (
        <View style={[styles.toast, colours]}>
          {toast.failed && <Icon name="alert-circle-outline" ink="red" />}
          <Words
            size="detail"
            weight="500"
            ink={toast.failed ? 'red' : 'main'}
            style={styles.message}
          >
            {toast.message}
          </Words>
          {toast.undo ? (
            <Button title="Undo" look="plain" onPress={undo} />
          ) : (
            <RoundButton icon="close" label="Dismiss message" onPress={dismiss} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: span.twoTiles,
    minHeight: target.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingLeft: space.base,
    borderWidth: 1,
    borderRadius: corner.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: space.snug },
});
