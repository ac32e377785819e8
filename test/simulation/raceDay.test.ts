import { afterEach, beforeEach, expect, test } from 'vitest';
import { MINUTE } from '../../domain/limits';
import { WRITE_KINDS } from '../../domain/writes';
import { openTrack } from '../support/track';
import { DEVICE_OPERATIONS } from './deviceOperations';
import { NETWORK_FAULT_WEIGHTS } from './FaultyNetwork';
import { runSimulation } from './runSimulation';

const seed = Number(process.env.SEED ?? 2025);
const operationCount = Number(process.env.OPERATIONS ?? 2000);
const timeout = 3 * MINUTE + operationCount * 50;

/** A run in which one of these never happened would prove nothing about it. */
const REQUIRED_COUNTERS = [
  ...WRITE_KINDS,
  ...Object.keys(DEVICE_OPERATIONS),
  ...Object.keys(NETWORK_FAULT_WEIGHTS),
  'stalePoll',
  'roleChangeWithQueuedWrites',
  'sessionExpiryWithQueuedWrites',
  'desktopLostResponse',
  'sent',
  'refused',
  'overruled',
];

let track, serverErrors;

beforeEach(async () => {
  serverErrors = [];
  const stream = { write: (line) => serverErrors.push(line) };
  track = await openTrack({ logger: { level: 'error', stream } });
});
afterEach(() => track.close());

test(
  `every write is applied once or returned with a reason (${operationCount} operations, seed ${seed})`,
  { timeout },
  async ({ annotate }) => {
    const { violations, counters } = await runSimulation(track, { seed, operationCount });
    await annotate(JSON.stringify(counters, Object.keys(counters).sort()));

    expect(violations).toEqual([]);
    expect(serverErrors).toEqual([]);
    expect(REQUIRED_COUNTERS.filter((name) => !counters[name])).toEqual([]);
  },
);

test(
  'the checks find repeated writes when the database keeps no receipts',
  { timeout },
  async ({ annotate }) => {
    await track.sql(`
    create function delete_receipt() returns trigger language plpgsql security definer as $$
    begin
      delete from receipts where (user_id, write_id) = (new.user_id, new.write_id);
      return null;
    end $$;
    create trigger delete_receipt after insert on receipts
      for each row execute function delete_receipt()`);

    const { violations } = await runSimulation(track, { seed, operationCount: 600 });
    await annotate(`${violations.length} violations`);

    expect(violations.map(({ type }) => type)).toContain('unacknowledgedChange');
  },
);

test('the checks find lost writes when the database discards check-ins', { timeout }, async () => {
  await track.sql(`
    create function skip_update() returns trigger language plpgsql as 'begin return null; end';
    create trigger discard_check_in before update on entries
      for each row when (new.checked_in <> old.checked_in) execute function skip_update()`);

  const { violations } = await runSimulation(track, { seed, operationCount: 200 });

  expect(violations.map(({ type }) => type)).toContain('lostWrite');
});
