import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { sharedTrack, trackside } from './support/trackside';

const track = sharedTrack();
const LEDGER = 'memory/ledger.json';

/** Returns the text of each file, by relative path. */
function readFixture(name) {
  const directory = join(import.meta.dirname, name);
  const paths = readdirSync(directory, { recursive: true }).filter((path) => extname(path));
  return Object.fromEntries(
    paths.map((path) => [path, readFileSync(join(directory, path), 'utf8')]),
  );
}

function listIds(ledgerText) {
  const { eventId, classes, racers, entries, motos } = JSON.parse(ledgerText);
  return [eventId, ...[classes, racers, entries, motos].flat().map(({ id }) => id)];
}

// Never regenerate a released fixture: it represents directories that operators already have.
describe('an event directory of format 1', () => {
  const files = readFixture('format-1');

  test('keeps every id', async () => {
    const { folder } = await trackside(track, files);
    expect(listIds(folder.text(LEDGER))).toEqual(listIds(files[LEDGER]));
  });

  test('publishes its settings, current moto, racers, transfers and gate picks', async () => {
    const { phone } = await trackside(track, files);
    const { day, entry, gate, moto } = await phone.look();
    expect(day.event).toMatchObject({ name: 'Summer Classic', currentMotoId: moto(2).id });
    expect(entry('23')).toMatchObject({ lastName: 'Smith', hometown: 'Elko' });
    expect(entry('41').className).toBe('Vet');
    expect(gate(3)).toEqual(['7', '23']);
    expect(gate(4)).toEqual(['41', '5']);
  });

  test('sends its queued sightings', async () => {
    const { phone } = await trackside(track, files);
    const { day } = await phone.look();
    expect([...day.sightings.keys()]).toEqual(['1234567']);
  });

  test('exports its accepted results', async () => {
    const { folder } = await trackside(track, files);
    expect(folder.rows('out/results/race-01-open-moto-1.csv')).toHaveLength(2);
  });
});
