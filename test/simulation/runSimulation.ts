/** Runs eight devices and a desktop against one event under injected faults, then checks the result. */

import { smallEvent } from '../support/smallEvent';
import { CLOCK_SKEWS, DEVICE_OPERATIONS, DEVICE_ROLES } from './deviceOperations';
import { drainQueue, restoreAccess, synchronizeDevice } from './deviceRecovery';
import { createRandom } from './random';
import { Recorder } from './Recorder';
import { findDesktopMismatches, findDeviceMismatches, findUndeliveredRows } from './replicaChecks';
import { installRowHistory, readRowHistory } from './rowHistory';
import { SimulatedDesktop } from './SimulatedDesktop';
import { SimulatedDevice } from './SimulatedDevice';
import { findChangeLogMismatches, findLostWrites, findUnacknowledgedChanges } from './writeChecks';

/** Low enough that transfers often find the gate full. */
const GATE_CAPACITY = 12;
const DESKTOP_OPERATION_PROBABILITY = 0.3;
const FAULT_RECOVERY_PROBABILITY = 0.06;
const MAX_UNSENT_WRITES_ONLINE = 4;

const OPERATION_WEIGHTS = Object.fromEntries(
  Object.entries(DEVICE_OPERATIONS).map(([name, { weight }]) => [name, weight]),
);

async function createSimulation(track, seed) {
  await installRowHistory(track);
  const random = createRandom(seed);
  const recorder = new Recorder();
  const event = smallEvent();
  for (const raceClass of event.classes) raceClass.gateCapacity = GATE_CAPACITY;
  const { eventId, desktop: api, hire } = await track.publish(event);
  const desktop = new SimulatedDesktop({
    track,
    api,
    event,
    recorder,
    random: random.forkGenerator(),
  });
  const { client: adminClient } = await hire('promoter');

  const devices = [];
  for (const [index, role] of DEVICE_ROLES.entries()) {
    const device = new SimulatedDevice({
      track,
      eventId,
      recorder,
      member: await hire(role, `Device ${index + 1}`),
      clockSkew: CLOCK_SKEWS[index % CLOCK_SKEWS.length],
      random: random.forkGenerator(),
    });
    await device.launchApp();
    devices.push(device);
  }
  // Removed members rejoin with this role.
  await adminClient.regenerateJoinCode(eventId, 'checkin');
  return { track, random, recorder, desktop, devices, adminClient };
}

async function runDeviceOperation({ random, recorder, adminClient }, device, operationId) {
  // Chosen before the first await, so that the seed alone decides each device's operations.
  const operationName = random.pickWeightedKey(OPERATION_WEIGHTS);
  if (random.nextBoolean(FAULT_RECOVERY_PROBABILITY)) device.activeFaults.clear();
  recorder.incrementCounter(operationName);

  await restoreAccess(device, adminClient);
  await DEVICE_OPERATIONS[operationName].run({ device, operationId, adminClient });
  await drainQueue(device, adminClient, MAX_UNSENT_WRITES_ONLINE);
}

/** Runs concurrent operations in rounds, so that every actor gets its share on any machine. */
async function runOperations(simulation, operationCount) {
  const { random, desktop, devices } = simulation;
  let completedCount = 0;
  while (completedCount < operationCount) {
    const actors = random.nextBoolean(DESKTOP_OPERATION_PROBABILITY)
      ? [...devices, desktop]
      : devices;
    const operations = actors.slice(0, operationCount - completedCount).map((actor, index) => {
      const operationId = completedCount + index;
      return actor === desktop
        ? desktop.runRandomOperation(operationId)
        : runDeviceOperation(simulation, actor, operationId);
    });
    await Promise.all(operations);
    completedCount += operations.length;
  }
}

async function waitUntilQuiescent({ desktop, devices, adminClient }) {
  for (const device of devices) {
    device.activeFaults.clear();
    // A write answered while storage was full is still stored as unsent. Reloading resends it.
    await device.shift.reload();
    await drainQueue(device, adminClient, 0);
    await device.network.disableFaults();
  }
  let changeCount;
  do {
    changeCount = await desktop.syncChangeLog();
  } while (changeCount > 0);
  await desktop.decideResults();
  // A device whose storage was full writes its cache again only when the revision changes.
  await desktop.editRacer('final');
  for (const device of devices) await synchronizeDevice(device, adminClient);
}

async function checkInvariants({ track, recorder, desktop, devices }) {
  const submissions = recorder.listSubmissions();
  const history = await readRowHistory(track);
  const logRows = await track.sql('select * from change_log');
  const resultRows = await track.sql('select id from results');
  const violationLists = [
    findLostWrites(submissions, history),
    findUnacknowledgedChanges(submissions, history),
    findChangeLogMismatches(logRows, history),
    findUndeliveredRows(logRows, desktop.receivedChangeIds),
    findUndeliveredRows(resultRows, desktop.receivedResultIds),
    await findDesktopMismatches(desktop),
  ];
  for (const device of devices) violationLists.push(await findDeviceMismatches(device));
  return {
    violations: violationLists.flat(),
    counters: {
      ...recorder.counters,
      acceptedWrite: submissions.length,
      changeLogRow: logRows.length,
    },
  };
}

/** Returns the invariant `violations`, and `counters` of the operations, faults and outcomes. */
export async function runSimulation(track, { seed, operationCount }) {
  const simulation = await createSimulation(track, seed);
  try {
    await runOperations(simulation, operationCount);
    await waitUntilQuiescent(simulation);
    return await checkInvariants(simulation);
  } finally {
    await Promise.all(simulation.devices.map(({ shift }) => shift.stop()));
  }
}
