/** The centred column that pages, lists and toolbars share. */

import { StyleSheet } from 'react-native';
import { space, span, target } from '../../theme';

export const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: span.column,
    alignSelf: 'center',
    paddingHorizontal: space.base,
  },
  // Leaves room for a toast or the floating button, so that neither covers the last row.
  scrolled: { flexGrow: 1, paddingBottom: target.gloved + space.vast },
});
