/** A timing decoder for the sample day, which speaks RMonitor over loopback. */

import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import type { RacerDetails } from '../domain/fields';
import { SECOND } from '../domain/limits';

const NO_RUN = 95;

type Fields = (string | number)[];
const line = (fields: Fields) =>
  `${Papa.unparse([fields], { quotes: (field, index) => index > 0 && typeof field === 'string' })}\r\n`;

export type SampleFeed = Awaited<ReturnType<typeof startSampleFeed>>;

export async function startSampleFeed() {
  const clients = new Set<Socket>();
  let run = { id: NO_RUN, name: '', riders: [] as RacerDetails[], startedAt: Date.now() };
  let flag = '';

  const send = (records: Fields[]) =>
    clients.forEach((client) => client.write(records.map(line).join('')));
  const raceTime = () => new Date(Date.now() - run.startedAt).toISOString().slice(11, 23);
  const refresh = () =>
    send([
      ['$B', run.id, run.name],
      ...run.riders.map(({ number, transponderId, firstName, lastName }, index) => [
        '$A',
        String(index + 1),
        number,
        Number(transponderId) || '',
        firstName,
        lastName,
        '',
        1,
      ]),
    ]);

  const server = createServer((client) => {
    clients.add(client.on('error', () => {}).on('close', () => clients.delete(client)));
    refresh();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const clock = setInterval(() => {
    send([
      [
        '$F',
        9999,
        '00:00:00',
        lightFormat(new Date(), 'HH:mm:ss'),
        raceTime().slice(0, 8),
        flag.padEnd(6),
      ],
    ]);
  }, SECOND);

  return {
    address: { host: '127.0.0.1', port: (server.address() as AddressInfo).port },
    /** As on a real decoder, each run uses the same registrations again. */
    startRun(name: string, riders: RacerDetails[]): void {
      run = { id: (run.id % (NO_RUN - 1)) + 1, name, riders, startedAt: Date.now() };
      flag = 'Green';
      refresh();
    },
    lap: () =>
      send(run.riders.map((_, index) => ['$J', String(index + 1), '00:00:00.000', raceTime()])),
    finish: () => void (flag = 'Finish'),
    close(): void {
      clearInterval(clock);
      clients.forEach((client) => client.destroy());
      server.close();
    },
  };
}
