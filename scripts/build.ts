/** Builds dist/: the server, the two commands and the browser app. It runs with only Node. */

import { rm } from 'node:fs/promises';
import { buildPrograms } from './buildPrograms';
import { buildWeb } from './buildWeb';

await rm('dist', { recursive: true, force: true });
await buildPrograms('dist');
await buildWeb('dist/web');
