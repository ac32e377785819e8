/** Takes from node_modules what the app ships besides code: decoders, OCR files and licences. */

import { cp, mkdir, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { getProjectLicenses } from 'generate-license-file';

const SERVED_FILES = {
  'public/vendor': ['zxing-wasm/dist/reader/zxing_reader.wasm'],
  'public/vendor/ocr': [
    'tesseract.js/dist/worker.min.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
    // A browser loads the one build that its processor supports.
    ...['', '-simd', '-relaxedsimd'].map(
      (kind) => `tesseract.js-core/tesseract-core${kind}-lstm.wasm.js`,
    ),
  ],
};

for (const [folder, files] of Object.entries(SERVED_FILES)) {
  for (const file of files) await cp(`node_modules/${file}`, `${folder}/${basename(file)}`);
}

// Build tools that ship in no bundle, and whose licence files make the library print warnings.
const exclude = ['fb-dotslash', '@bcoe/v8-coverage'];
const licences = (await getProjectLicenses('package.json', { exclude })).map(
  ({ dependencies, content, notices }) => ({
    packages: dependencies.sort(),
    text: [content, ...notices].join('\n\n'),
  }),
);
// The library's order differs between installations.
licences.sort((a, b) => (a.packages.join() < b.packages.join() ? -1 : 1));
await mkdir('src/generated', { recursive: true });
await writeFile('src/generated/licences.json', JSON.stringify(licences));
