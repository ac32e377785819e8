/** One event held in memory. Every rule that it applies is the domain's own. */

import { randomUUID } from 'node:crypto';
import { currentMotoRequest, publishRequest } from '../../domain/desktop/api';
import { mergePublish } from '../../domain/desktop/publish';
import { callMoto, decideResult, recordSightings } from '../../domain/desktop/raceControl';
import { loggedAs } from '../../domain/changeLog';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '../../domain/joinCodes';
import { can, isCardField } from '../../domain/permissions';
import { applyChanges, changedIds, emptyDay, TABLE_NAMES } from '../../domain/raceDay';
import { newCode } from '../../server/secrets';

const NO_CARD = { memberNumber: '', memberExpiry: null, scannedName: '' };

export const freshCode = () => newCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);

export class MemoryEvent {
  id = randomUUID().slice(0, 8);
  /** The day at each revision. */
  history = [emptyDay({ id: this.id, name: '', date: '', track: '', currentMotoId: null })];
  copies = new Map();
  staff = new Map();
  promoterCodes = new Set();
  invitation = { joinCode: freshCode(), joinRole: 'checkin' };
  log = [];

  constructor(now) {
    this.now = now;
  }

  get day() {
    return this.history.at(-1);
  }

  get revision() {
    return this.history.length - 1;
  }

  idOf = (table, ownId) => `${this.id}-${table}-${ownId}`;

  commit(changes) {
    if (changes.event || changedIds(changes).length > 0)
      this.history.push(applyChanges(this.day, changes));
    return { revision: this.revision };
  }

  logChanges(changes, user, at) {
    for (const table of TABLE_NAMES) {
      for (const row of changes[table] ?? []) {
        const was = this.day[table].get(row.id);
        for (const field of Object.keys(was ?? {})) {
          const entity = loggedAs(table, field);
          if (!entity || was[field] === row[field]) continue;
          const values = { oldValue: String(was[field] ?? ''), newValue: String(row[field] ?? '') };
          const author = { userId: user.id, userName: user.displayName };
          this.log.unshift({
            id: randomUUID(),
            entity,
            entityId: row.id,
            field,
            ...values,
            ...author,
            at,
            appliedByDesktop: false,
          });
        }
      }
    }
  }

  changesSince(revision, role) {
    const before = this.history[revision];
    const changes = {
      event: this.day.event,
      droppedPicks: [...before.picks.keys()].filter((id) => !this.day.picks.has(id)),
    };
    for (const table of TABLE_NAMES) {
      changes[table] = [...this.day[table].values()]
        .filter((row) => row !== before[table].get(row.id))
        .map(({ stamps: _stamps, ...row }) => row);
    }
    if (!can(role, 'seeCards')) {
      changes.racers = changes.racers.map((racer) => ({ ...racer, ...NO_CARD }));
      changes.lostEdits = changes.lostEdits.filter(({ field }) => !isCardField(field));
    }
    return changes;
  }

  async fromDesktop(changes) {
    this.lastDesktopSync = this.now().toISOString();
    return this.commit(changes);
  }

  /** The calls of the bridge's `desktopApi` that screens can tell the effect of. */
  desktop = {
    publish: async (event) => {
      const context = {
        idOf: this.idOf,
        publishId: randomUUID(),
        copies: this.copies,
        now: this.now(),
      };
      const { changes, copies } = mergePublish(this.day, publishRequest.parse(event), context);
      copies.forEach((copy) => this.copies.set(copy.id, copy));
      return this.fromDesktop(changes);
    },
    issuePromoterCode: async () => {
      const promoterCode = freshCode();
      this.promoterCodes.add(promoterCode);
      return { promoterCode };
    },
    heartbeat: async () => this.fromDesktop({}),
    callMoto: async (request) =>
      this.fromDesktop(callMoto(this.day, currentMotoRequest.parse(request), this.idOf)),
    reportSightings: async (seen) => this.fromDesktop(recordSightings(this.day, seen, this.now())),
    submittedResults: async () =>
      [...this.day.results.values()].filter(({ status }) => status === 'submitted'),
    decide: async (resultId, decision) =>
      this.fromDesktop(decideResult(this.day, resultId, decision)),
  };
}
