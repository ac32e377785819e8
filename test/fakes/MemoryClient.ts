/** The app's `RaceClient`, answered from a `MemoryTrack`. */

import { randomUUID } from 'node:crypto';
import { checked } from '../../domain/checked';
import { typedJoinCode } from '../../domain/joinCodes';
import { requireAbility } from '../../domain/permissions';
import { notFound } from '../../domain/raceDay';
import { notMember, Refusal } from '../../domain/refusal';
import { cappedAt } from '../../domain/stamps';
import { definitionOf, runWrite } from '../../domain/writes';
import { newCode } from '../../server/secrets';
import { freshCode } from './MemoryEvent';

export class MemoryClient {
  constructor(track, link) {
    this.track = track;
    this.link = link;
  }

  async open(answer) {
    await this.track.travel();
    this.link.onServerTime?.(this.track.now().getTime());
    return answer();
  }

  signedIn(answer) {
    return this.open(() => {
      const user = this.track.sessions.get(this.link.token);
      if (!user) throw new Refusal('signed_out', 'Your session has ended. Sign in again.');
      return answer(user);
    });
  }

  inEvent(eventId, ability, answer) {
    return this.signedIn((user) => {
      const event = this.track.events.get(eventId);
      const role = event?.staff.get(user.id)?.role;
      if (!role) throw notMember();
      if (ability) requireAbility(role, ability);
      return answer(event, role, user);
    });
  }

  requestCode(email) {
    return this.open(() => this.track.codes.set(email, newCode('0123456789', 6)));
  }

  openSession({ email, code, displayName }) {
    return this.open(() => {
      const { codes, users, sessions } = this.track;
      if (codes.get(email) !== code)
        throw new Refusal('wrong_code', 'That code is wrong or has expired.');
      if (!users.has(email) && !displayName) throw new Refusal('name_required', 'Enter your name.');
      if (!users.has(email)) users.set(email, { id: randomUUID(), displayName });
      codes.delete(email);
      const token = randomUUID();
      sessions.set(token, users.get(email));
      return { token, user: { ...users.get(email) } };
    });
  }

  closeSession() {
    return this.signedIn(() => this.track.sessions.delete(this.link.token));
  }

  rename(displayName) {
    return this.signedIn((user) => ({ ...Object.assign(user, { displayName }) }));
  }

  deleteAccount() {
    return this.signedIn((user) => {
      for (const held of [this.track.users, this.track.sessions]) {
        held.forEach((holder, key) => holder === user && held.delete(key));
      }
      this.track.events.forEach((event) => event.staff.delete(user.id));
    });
  }

  listEvents() {
    return this.signedIn((user) =>
      [...this.track.events.values()]
        .filter((event) => event.staff.has(user.id))
        .map((event) => listed(event, user)),
    );
  }

  joinEvent(typed) {
    return this.signedIn((user) => {
      const code = checked(typedJoinCode, typed);
      for (const event of this.track.events.values()) {
        const promoted = event.promoterCodes.delete(code);
        if (!promoted && event.invitation.joinCode !== code) continue;
        const member = {
          user,
          role: event.invitation.joinRole,
          addedAt: this.track.now().toISOString(),
        };
        event.staff.set(user.id, {
          ...member,
          ...event.staff.get(user.id),
          ...(promoted && { role: 'promoter' }),
        });
        return listed(event, user);
      }
      throw new Refusal('not_found', 'No event has that code. Check it with the promoter.');
    });
  }

  readDay(eventId, cursor = '') {
    this.track.reads += 1;
    return this.inEvent(eventId, undefined, (event, role) => {
      const [heldRole, held] = cursor.split('.');
      const { revision, lastDesktopSync } = event;
      const whole = heldRole !== role || Number(held) > revision;
      const since = whole ? 0 : Number(held);
      const changes = since < revision ? event.changesSince(since, role) : undefined;
      return { cursor: `${role}.${revision}`, revision, role, lastDesktopSync, whole, changes };
    });
  }

  send(sent) {
    return this.signedIn((user) => {
      const { target, input } = definitionOf(sent.kind);
      const write = {
        ...sent,
        input: checked(input, sent.input),
        at: cappedAt(sent.at, this.track.now()),
      };
      const receipt = `${user.id} ${write.id}`;
      if (!this.track.receipts.has(receipt)) {
        const event = [...this.track.events.values()].find(({ day }) =>
          day[target].has(write.targetId),
        );
        if (!event) throw notFound(target);
        this.track.receipts.set(receipt, this.apply(event, write, user));
      }
      return this.track.receipts.get(receipt);
    });
  }

  async apply(event, write, user) {
    if (!event.staff.has(user.id)) throw notMember();
    if (this.track.forbidWrites)
      throw new Refusal('forbidden', "Your role can't make that change.");
    const { changes, overruled } = runWrite(event.day, write, {
      userId: user.id,
      role: event.staff.get(user.id).role,
    });
    event.logChanges(changes, user, write.at);
    return { ...event.commit(changes), overruled };
  }

  listStaff(eventId) {
    return this.inEvent(eventId, 'manageStaff', (event) => ({
      ...event.invitation,
      staff: [...event.staff.values()].map(({ user, ...member }) => ({
        userId: user.id,
        displayName: user.displayName,
        ...member,
      })),
    }));
  }

  changeRole(eventId, userId, role) {
    return this.inEvent(eventId, 'manageStaff', (event) => {
      if (role !== 'promoter') requireOtherPromoter(event, userId);
      event.staff.get(userId).role = role;
    });
  }

  removeMember(eventId, userId) {
    return this.inEvent(eventId, undefined, (event, role, user) => {
      if (user.id !== userId) requireAbility(role, 'manageStaff');
      requireOtherPromoter(event, userId);
      if (user.id !== userId) event.invitation = { ...event.invitation, joinCode: freshCode() };
      event.staff.delete(userId);
    });
  }

  regenerateJoinCode(eventId, role) {
    return this.inEvent(eventId, 'manageStaff', (event) => {
      event.invitation = { joinCode: freshCode(), joinRole: role ?? event.invitation.joinRole };
      return event.invitation;
    });
  }

  readActivity(eventId) {
    return this.inEvent(eventId, 'oversee', (event) => ({ changes: [...event.log], older: null }));
  }
}

function listed(event, user) {
  return {
    ...event.day.event,
    role: event.staff.get(user.id).role,
    lastDesktopSync: event.lastDesktopSync,
  };
}

function requireOtherPromoter(event, userId) {
  const promoters = [...event.staff.values()].filter(({ role }) => role === 'promoter');
  if (promoters.length === 1 && promoters[0].user.id === userId) {
    throw new Refusal(
      'last_promoter',
      'An event needs a promoter. Make someone else a promoter first.',
    );
  }
}
