/** Reads the text in a photo, in the browser, with files from our own server. */

import { MINUTE } from '../../domain/limits';

const FOLDER = `${location.origin}/vendor/ocr`;

async function startWorker() {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise<Tesseract.Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FOLDER}/worker.min.js`,
      corePath: FOLDER,
      langPath: FOLDER,
      workerBlobURL: false,
      // A language file that fails to load is reported only here.
      errorHandler: reject,
    }).then(resolve, reject);
    setTimeout(() => reject(new Error('The text reader did not load')), MINUTE);
  });
}

let worker: Promise<Tesseract.Worker> | undefined;

function readyWorker(): Promise<Tesseract.Worker> {
  worker ??= startWorker();
  worker.catch(() => (worker = undefined));
  return worker;
}

/** The photo is a data URL, so nothing of it is left behind. */
export async function readPhoto(uri: string): Promise<string> {
  const { data } = await (await readyWorker()).recognize(uri, { rotateAuto: true });
  return data.text;
}

/** Fetches the reader's files while there is a signal. */
export async function warmUpReader(): Promise<void> {
  await readyWorker();
}
