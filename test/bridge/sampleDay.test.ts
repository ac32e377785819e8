import { expect, onTestFinished, test } from 'vitest';
import { desktopApi } from '../../bridge/desktopApi';
import { openLedger } from '../../bridge/folder/ledgerFile';
import { startSampleDesktop } from '../../dev/sampleDesktop';
import { eventFolder } from './support/eventFolder';
import { promoterPhone } from './support/promoterPhone';
import { eventually, sharedTrack } from './support/trackside';

const track = sharedTrack();

test('the sample day calls motos, reports sightings, reorders a gate and accepts a result', async () => {
  const folder = eventFolder({});
  const link = { server: track.origin, key: await track.newDesktopKey() };
  const { stop } = await startSampleDesktop(link, { folder: folder.path, second: 30 });
  onTestFinished(stop);
  const { promoterCode } = await desktopApi(
    link,
    openLedger(folder.path).ledger.eventId,
  ).issuePromoterCode();
  const phone = await promoterPhone(track, promoterCode);
  const [first, second, ...rest] = folder.gate(29);

  await eventually(async () => (await phone.look()).moto(1).status).toBe('finished');
  await eventually(() => phone.gate(1)).toEqual([second, first, ...rest]);
  await eventually(async () => (await phone.look()).day.sightings.size).toBeGreaterThan(300);
  const { day } = await phone.look();
  expect([day.racers.size, day.entries.size, day.classes.size]).toEqual([350, 600, 28]);

  await phone.submit(1, [...rest, first, second]);
  await eventually(async () => [...(await phone.look()).day.results.values()]).toMatchObject([
    { status: 'accepted' },
  ]);
});
