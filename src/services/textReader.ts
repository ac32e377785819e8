/** Reads the text in a photo, on the phone. */

import { File, Paths } from 'expo-file-system';
import { requireOptionalNativeModule } from 'expo-modules-core';

async function extract(uri: string): Promise<string> {
  // The library throws on import where its native half is missing, as in Expo Go.
  if (!requireOptionalNativeModule('ExpoTextExtractor'))
    throw new Error('Text recognition is not in this build');
  const { extractTextFromImage } = await import('expo-text-extractor');
  return (await extractTextFromImage(uri)).join('\n');
}

/** The photo is deleted whether or not it could be read. */
export async function readPhoto(uri: string): Promise<string> {
  try {
    return await extract(uri);
  } finally {
    new File(uri).delete();
  }
}

// A black square of 32 pixels, the least that the recogniser takes.
const BLANK_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgAQAAAABbAUdZAAAADElEQVR42mNgGNwAAACgAAGO+7G0AAAAAElFTkSuQmCC';

/** Android downloads its text model on first use, so use it once while there is a signal. */
export async function warmUpReader(): Promise<void> {
  const blank = new File(Paths.cache, 'blank.png');
  blank.write(BLANK_PNG, { encoding: 'base64' });
  await readPhoto(blank.uri);
}
