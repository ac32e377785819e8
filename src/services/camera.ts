/** The camera. Its code loads only when a screen first asks for it. */

import { prepareBarcodes } from './barcodes';

/** The camera's view, or nothing without permission. Throws where there is no camera to ask for. */
export async function openCamera({ ask }: { ask: boolean }) {
  const [{ Camera, CameraView }] = await Promise.all([import('expo-camera'), prepareBarcodes()]);
  const { granted } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? CameraView : undefined;
}
