/** The operations that the simulation runs on a device, each with its relative frequency. */

import { HOUR } from '../../domain/limits';
import { isRefusal } from '../../domain/refusal';
import { cameBack } from '../../src/stores/queuedWrite';

export const DEVICE_ROLES = [
  'promoter',
  'promoter',
  'checkin',
  'checkin',
  'checkin',
  'stager',
  'scorer',
  'announcer',
];
export const CLOCK_SKEWS = [-HOUR, 0, HOUR];

/** The member may have been removed earlier, and not have rejoined yet. */
function ignoreMissingMember(error) {
  if (!isRefusal(error, 'not_found')) throw error;
}

/** Runs `operation` while `device` is offline with a write queued, if its role can make one. */
async function runWithQueuedWrite({ device, operationId }, counterName, operation) {
  device.activeFaults.add('offline');
  await device.submitRandomWrite(operationId);
  await operation();
  if (device.unsentWrites.length > 0) device.recorder.incrementCounter(counterName);
  device.activeFaults.delete('offline');
}

/** `run` takes `{ device, operationId, adminClient }`. `adminClient` is a promoter with no faults. */
export const DEVICE_OPERATIONS = {
  submitWrite: {
    weight: 760,
    run: ({ device, operationId }) => device.submitRandomWrite(operationId),
  },
  // Not awaited, so that later writes and their responses can overtake a slow poll.
  pollEvent: { weight: 150, run: ({ device }) => void device.pollEvent() },
  // Consecutive polls tend to repeat a cursor, which lets the network replay a stale response.
  pollRepeatedly: {
    weight: 30,
    async run({ device }) {
      for (let pollCount = 0; pollCount < 4; pollCount += 1) await device.pollEvent();
    },
  },
  dismissRefusals: { weight: 10, run: ({ device }) => device.shift.outbox.remove(cameBack) },
  restartApp: { weight: 12, run: ({ device }) => device.launchApp() },
  disconnectNetwork: { weight: 8, run: ({ device }) => device.activeFaults.add('offline') },
  fillStorage: { weight: 3, run: ({ device }) => device.activeFaults.add('storageFull') },
  injectServerErrors: { weight: 3, run: ({ device }) => device.activeFaults.add('serverError') },
  skewClock: {
    weight: 5,
    run: ({ device }) => (device.clockSkew = device.random.pickItem(CLOCK_SKEWS)),
  },
  expireSession: {
    weight: 7,
    run(context) {
      const { track, member } = context.device;
      return runWithQueuedWrite(context, 'sessionExpiryWithQueuedWrites', () =>
        track.sql("update sessions set expires_at = 'epoch' where user_id = $1", [member.user.id]),
      );
    },
  },
  changeRole: {
    weight: 9,
    run(context) {
      const { eventId, member } = context.device;
      // The device's generator depends on scheduling. `operationId` depends only on the seed.
      const role = DEVICE_ROLES[context.operationId % DEVICE_ROLES.length];
      return runWithQueuedWrite(context, 'roleChangeWithQueuedWrites', () =>
        context.adminClient.changeRole(eventId, member.user.id, role).catch(ignoreMissingMember),
      );
    },
  },
  removeMember: {
    weight: 3,
    run: ({ device, adminClient }) =>
      adminClient.removeMember(device.eventId, device.member.user.id).catch(ignoreMissingMember),
  },
};
