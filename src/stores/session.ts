/** Who is signed in on this device. */

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { sessionReply } from '../../domain/api';
import type { User } from '../../domain/records';
import { inTurn } from '../services/inTurn';
import { newId } from '../services/newId';
import type { Connect } from '../services/raceClient';
import { serverClock } from '../services/serverClock';
import { seal, unseal, type DeviceStorage } from '../services/shelf';
import { onVaultChange, readVault, writeVault } from '../services/vault';
import type { SettingsStore } from './deviceSettings';
import { startShift, type Shift } from './shift';

const storedSession = sessionReply.extend({ server: z.string() });
type StoredSession = z.infer<typeof storedSession>;

interface SessionState {
  /** False until the stored session has been looked for. */
  restored: boolean;
  signedIn?: StoredSession & { shift: Shift };
  /** The server, not the user, ended the last session. */
  expired: boolean;
}

export type Session = ReturnType<typeof createSession>;

async function readStored(): Promise<StoredSession | undefined> {
  // A keychain that can't be read leaves signing in again, which loses nothing.
  const stored = await readVault().catch(() => null);
  return stored === null ? undefined : storedSession.safeParse(unseal(stored)).data;
}

export function createSession(connect: Connect, storage: DeviceStorage, settings: SettingsStore) {
  const store = createStore<SessionState>(() => ({ restored: false, expired: false }));
  const next = inTurn();

  async function begin(session: StoredSession): Promise<void> {
    const shift = startShift({
      server: session.server,
      token: session.token,
      userId: session.user.id,
      connect,
      storage,
      newId,
      clock: serverClock({
        deviceTime: () => Date.now(),
        offset: settings.store.getState().clockOffset,
        keepOffset: (clockOffset) => settings.change({ clockOffset }),
      }),
      onSignedOut() {
        // A late answer to an earlier user's call must not end the present user's session.
        if (store.getState().signedIn?.shift === shift) void end({ expired: true });
      },
    });
    await shift.reload();
    store.setState({ restored: true, signedIn: { ...session, shift }, expired: false });
  }

  /** Wipes the token and the cache. The user's queue and drafts wait for their return. */
  async function end({ expired }: { expired: boolean }): Promise<void> {
    const { signedIn } = store.getState();
    if (!signedIn) return;
    store.setState({ signedIn: undefined, expired });
    settings.change({ lastEventId: '' });
    await signedIn.shift.stop();
    // Another browser tab may have signed in afresh since.
    const stored = await readStored();
    if (!stored || stored.token === signedIn.token) await writeVault(null);
    await signedIn.shift.shelves.cache.clear();
  }

  /** Browser tabs share one session, so signing out in one signs them all out. */
  function followVault(): Promise<void> {
    return next(async () => {
      const stored = await readStored();
      if (stored && stored.token === store.getState().signedIn?.token) return;
      await end({ expired: false });
      if (stored) await begin(stored);
      else store.setState({ restored: true });
    });
  }

  return {
    store,

    /** Restores the stored session and keeps in step with it, until the result is called. */
    start(): () => void {
      void next(settings.load).then(followVault);
      const stopWatching = onVaultChange(followVault);
      return () => {
        stopWatching();
        void store.getState().signedIn?.shift.stop();
      };
    },

    async signIn(session: StoredSession): Promise<void> {
      await writeVault(seal(session));
      await begin(session);
    },

    async signOut(): Promise<void> {
      // Signing out must work offline. The server's copy of the session then runs out by itself.
      store
        .getState()
        .signedIn?.shift.call((api) => api.closeSession())
        .catch(() => {});
      await end({ expired: false });
    },

    async deleteAccount(): Promise<void> {
      const shift = store.getState().signedIn?.shift;
      if (!shift) return;
      await shift.call((api) => api.deleteAccount());
      await end({ expired: false });
      await Promise.all([shift.shelves.queue.clear(), shift.shelves.drafts.clear()]);
    },

    async keepUser(user: User): Promise<void> {
      const { signedIn } = store.getState();
      if (!signedIn) return;
      store.setState({ signedIn: { ...signedIn, user } });
      await writeVault(seal({ server: signedIn.server, token: signedIn.token, user }));
    },
  };
}
