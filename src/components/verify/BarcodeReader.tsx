/** The camera for a transponder's barcode. It asks for permission only once it is shown. */

import { useCamera } from '../../hooks';
import { NoCamera } from '../scanning/NoCamera';
import { Viewfinder } from '../scanning/Viewfinder';

interface BarcodeReaderProps {
  onScan: (text: string) => void;
}

export function BarcodeReader({ onScan }: BarcodeReaderProps) {
  const camera = useCamera();
  return camera.problem ? (
    <NoCamera problem={camera.problem} />
  ) : (
    <Viewfinder camera={camera} subject="barcode" onScan={onScan} />
  );
}
