/** What a user does after a fault: sign in again, rejoin the event, and retry the queue. */

import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../domain/limits';
import { signIn } from '../support/crew';

/** Keeps repeated sign-ins under the throttle of five codes in 15 minutes. */
const SIGN_IN_INTERVAL = 4 * MINUTE;
const RETRY_INTERVAL_MS = 2;
const MAX_RETRY_COUNT = 30_000;

export async function restoreAccess(device, adminClient) {
  const { track, eventId } = device;
  if (device.isSignedOut) {
    track.moveClock(SIGN_IN_INTERVAL);
    device.member = await signIn(track, device.member.user.displayName, device.member.email);
    await device.shift.stop();
    await device.shift.shelves.cache.clear();
    await device.launchApp();
  }
  if (device.isRemoved) {
    const { joinCode } = await adminClient.listStaff(eventId);
    // This fails if the session has expired or the code was replaced. The next request detects that.
    await device.member.client.joinEvent(joinCode).catch((error) => {
      if (!['signed_out', 'not_found', 'throttled'].includes(error.code)) throw error;
    });
    device.shift.clearRemoval(eventId);
  }
}

/** Retries until at most `maxUnsentCount` writes are unsent. Under an active fault, retries once. */
export async function drainQueue(device, adminClient, maxUnsentCount) {
  for (let retryCount = 0; device.unsentWrites.length > maxUnsentCount; retryCount += 1) {
    if (retryCount === MAX_RETRY_COUNT) {
      const write = JSON.stringify(device.unsentWrites[0]);
      throw new Error(`Write is still unsent after ${MAX_RETRY_COUNT} retries: ${write}`);
    }
    await restoreAccess(device, adminClient);
    await device.retryWrites();
    await sleep(RETRY_INTERVAL_MS);
    if (device.activeFaults.size > 0) return;
  }
}

/** Brings the device up to the server's revision. Network faults must be disabled first. */
export async function synchronizeDevice(device, adminClient) {
  // Polls are coalesced, so this one may only wait for an earlier poll that is still in flight.
  await device.pollEvent();
  do {
    await restoreAccess(device, adminClient);
    await device.pollEvent();
  } while (device.isSignedOut || device.isRemoved);
  // A full read makes the device resend its acknowledged writes.
  await drainQueue(device, adminClient, 0);
}
