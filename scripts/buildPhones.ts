/** Bundles the iOS and Android apps' code, which catches imports that only a browser accepts. */

import { runExpo } from './expo';
import { checkExport } from './shippedSources';

const FOLDER = '.expo/phone-bundles';

// Hermes's compiler has no build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runExpo([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  FOLDER,
  ...bytecode,
]);
await checkExport(FOLDER);
