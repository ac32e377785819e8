/** A QR code, always black on white so that it scans in either theme. */

import { StyleSheet, View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';
import { corner, FIXED, space } from '../../theme';

interface QrCodeProps {
  text: string;
  label: string;
}

export function QrCode({ text, label }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.margin}>
      <QrSvg value={text} size={168} color={FIXED.black} backgroundColor={FIXED.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {
    alignSelf: 'center',
    padding: space.base,
    borderRadius: corner.row,
    backgroundColor: FIXED.white,
  },
});
