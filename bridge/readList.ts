/** Reads one entry list, matching its columns by header. */

import { readFile } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { BLANK_DETAILS, racerDetails, type RacerDetails } from '../domain/fields';

export type ListedEntry = RacerDetails & { className: string };

const HEADERS = {
  number: ['#', 'no', 'number', 'plate'],
  name: ['name', 'rider'],
  firstName: ['firstname'],
  lastName: ['lastname'],
  className: ['class'],
  hometown: ['hometown'],
  bikeBrand: ['bike', 'makemodel'],
  frameNumber: ['framenumber'],
  sponsors: ['sponsor', 'sponsors', 'teamsponsors'],
  transponderId: ['transponder', 'transponder1'],
  memberNumber: ['membernum', 'membernumber'],
  memberExpiry: ['expires'],
  notes: ['notes'],
};

function fieldOf(header: string): string {
  const folded = header.toLowerCase().replace(/[^a-z0-9#]/g, '');
  return Object.entries(HEADERS).find(([, words]) => words.includes(folded))?.[0] ?? header;
}

export async function readList(file: string): Promise<ListedEntry[]> {
  const bytes = await readFile(file);
  const { data } = Papa.parse<Record<string, string>>(
    iconv.decode(bytes, chardet.detect(bytes) as string),
    {
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: fieldOf,
      transform: (cell) => cell.replace(/\s+/g, ' ').trim(),
    },
  );
  return data.map((row, index) => {
    const [firstName, ...rest] = row.name?.split(' ') ?? [];
    const cells = { ...BLANK_DETAILS, firstName, lastName: rest.join(' '), ...row };
    const details = racerDetails
      .strip()
      .safeParse({ ...cells, memberExpiry: row.memberExpiry || null });
    if (!details.success)
      throw new Error(`${file}, row ${index + 2}: ${details.error.issues[0]?.message}`);
    return { ...details.data, className: row.className || parsePath(file).name };
  });
}
