/** The live camera, with a framing guide and a torch. It is off while its screen is covered. */

import type { BarcodeType, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFreshScans, type Camera } from '../../hooks';
import { corner, FIXED, space, span } from '../../theme';
import { RoundButton } from '../ui';

interface ViewfinderProps {
  camera: Camera;
  subject: 'qr' | 'barcode' | 'card';
  /** Leave it out to pause scanning. */
  onScan?: (text: string) => void;
  lens?: Ref<CameraView>;
}

const BARCODES: Record<ViewfinderProps['subject'], BarcodeType[]> = {
  qr: ['qr'],
  barcode: ['code128', 'code39', 'code93', 'codabar', 'datamatrix', 'qr'],
  card: [],
};

export function Viewfinder({ camera, subject, onScan, lens }: ViewfinderProps) {
  const [torch, setTorch] = useState(false);
  const inView = useIsFocused();
  const onBarcode = useFreshScans(onScan);
  return (
    <View style={styles.finder}>
      {camera.View && inView && (
        <camera.View
          ref={lens}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: BARCODES[subject] }}
          onBarcodeScanned={subject === 'card' ? undefined : onBarcode}
          onMountError={camera.fail}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.guide, styles[subject]]} />
      <View style={styles.torch}>
        <RoundButton
          look={torch ? 'floating' : 'outlined'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={torch ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: {
    flexGrow: 1,
    minHeight: 240,
    padding: space.base,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: FIXED.black,
  },
  guide: {
    maxWidth: span.twoTiles,
    borderWidth: 3,
    borderColor: FIXED.white,
    borderRadius: corner.sheet,
  },
  qr: { width: 200, height: 200 },
  barcode: { width: '90%', height: 88 },
  card: { width: '100%', aspectRatio: 85.6 / 54 },
  torch: { position: 'absolute', right: space.snug, bottom: space.snug },
});
