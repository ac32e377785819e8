/** The scoring computer of the sample day. */

import { mkdir, writeFile } from 'node:fs/promises';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { DesktopLink } from '../bridge/desktopApi';
import { publishFolder } from '../bridge/publishFolder';
import { SECOND } from '../domain/limits';
import { sampleEntries } from './sampleRiders';

export async function startSampleDesktop(link: DesktopLink) {
  const today = new Date();
  const date = formatISO(today, { representation: 'date' });
  const folder = `.dev/${date}`;
  await mkdir(`${folder}/entries`, { recursive: true });
  await writeFile(
    `${folder}/entries/entries.csv`,
    Papa.unparse(sampleEntries(today.getFullYear())),
  );

  const { api, codes } = await publishFolder(link, folder, {
    name: 'Sunday Series, Round 6',
    date,
    track: 'Cedar Ridge MX',
  });
  setInterval(() => api.heartbeat().catch(console.error), 30 * SECOND);
  return codes;
}
