/** Folders beside the server's code. The build lays them out the same way beside its bundle. */

import { fileURLToPath } from 'node:url';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('migrations', import.meta.url));
export const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url));
