/** A scoring program. It keeps its own replica of the event, updated only from the change log. */

import { RACER_FIELDS } from '../../domain/fields';
import { hasStarted } from '../../domain/lineups';
import { motoStatus } from '../../domain/records';
import { TRANSPONDER_IDS } from './generateIntent';

/** Keyed by method name. */
const OPERATION_WEIGHTS = {
  syncChangeLog: 8,
  editRacer: 4,
  decideResults: 2,
  moveEntry: 1,
  shuffleLineups: 1,
  callMoto: 1,
  reportSighting: 1,
};
const LOST_RESPONSE_PROBABILITY = 0.1;
const LOST_ACKNOWLEDGEMENT_PROBABILITY = 0.1;
const DECISIONS = [{ status: 'accepted' }, { status: 'rejected', reason: 'Check lap 3' }];

function setField(row, field, value, editedAt) {
  row[field] = value;
  if (field === 'classId') row.editedAt = editedAt;
  if (RACER_FIELDS.includes(field)) row.editedAt = { ...row.editedAt, [field]: editedAt };
}

export class SimulatedDesktop {
  receivedChangeIds = new Set();
  receivedResultIds = new Set();
  #presenceByPick = new Map();

  /** `event` is the publish request that `api` has already sent. */
  constructor({ track, api, event, random, recorder }) {
    Object.assign(this, { track, api, event, random, recorder });
  }

  runRandomOperation(operationId) {
    this.recorder.incrementCounter('desktopOperation');
    const methodName = this.random.pickWeightedKey(OPERATION_WEIGHTS);
    return this[methodName](operationId);
  }

  getPresence(motoId, entryId) {
    return this.#presenceByPick.get(`${motoId} ${entryId}`);
  }

  listEntryIds(classId) {
    return this.event.entries.filter((entry) => entry.classId === classId).map(({ id }) => id);
  }

  /** Applies the unapplied change log rows, publishes the result, and returns the row count. */
  async syncChangeLog() {
    const changes = await this.#callApi(() => this.api.unappliedChanges());
    for (const change of changes) {
      if (!this.receivedChangeIds.has(change.id) && !change.superseded) this.#applyChange(change);
      this.receivedChangeIds.add(change.id);
    }
    if (!this.random.nextBoolean(LOST_ACKNOWLEDGEMENT_PROBABILITY)) {
      await this.#callApi(() => this.api.markApplied(changes.map(({ id }) => id)));
    }
    await this.#publishEvent();
    return changes.length;
  }

  editRacer(operationId) {
    const racer = this.random.pickItem(this.event.racers);
    const field = this.random.pickItem(['hometown', 'bikeBrand', 'memberNumber']);
    setField(racer, field, `Desktop ${operationId}`, this.track.now().toISOString());
    return this.#publishEvent();
  }

  async decideResults() {
    for (const { id } of await this.#callApi(() => this.api.submittedResults())) {
      this.receivedResultIds.add(id);
      const decision = this.random.pickItem(DECISIONS);
      await this.#callApi(() => this.api.decide(id, decision));
    }
  }

  moveEntry() {
    const entry = this.random.pickItem(this.event.entries);
    const otherClasses = this.event.classes.filter(({ id }) => id !== entry.classId);
    const classId = this.random.pickItem(otherClasses).id;
    setField(entry, 'classId', classId, this.track.now().toISOString());
    return this.#publishEvent();
  }

  shuffleLineups() {
    this.event.entries = this.random.shuffleItems(this.event.entries);
    return this.#publishEvent();
  }

  /** Statuses also move backwards, as after a red flag, so that transfers stay possible. */
  callMoto() {
    const moto = this.random.pickItem(this.event.motos);
    moto.status = this.random.pickItem(motoStatus.options);
    const request = { motoId: moto.id, statuses: [{ motoId: moto.id, status: moto.status }] };
    return this.#callApi(() => this.api.callMoto(request));
  }

  reportSighting() {
    const transponderId = this.random.pickItem(TRANSPONDER_IDS);
    const seenAt = this.track.now().toISOString();
    return this.#callApi(() => this.api.reportSightings([{ transponderId, seenAt }]));
  }

  #applyChange({ entity, entityId, motoId, field, newValue, at }) {
    if (entity === 'pick') {
      if (field === 'presence') this.#presenceByPick.set(`${motoId} ${entityId}`, newValue);
      return;
    }
    const rows = entity === 'racer' ? this.event.racers : this.event.entries;
    const row = rows.find(({ id }) => id === entityId);
    setField(row, field, newValue, at);
  }

  #publishEvent() {
    const motos = this.event.motos.map((moto) => ({
      ...moto,
      picks: hasStarted(moto) ? undefined : this.listEntryIds(moto.classId),
    }));
    return this.#callApi(() => this.api.publish({ ...this.event, motos }));
  }

  /** Discards some responses after the server has committed, and repeats the request. */
  async #callApi(sendRequest) {
    while (this.random.nextBoolean(LOST_RESPONSE_PROBABILITY)) {
      await sendRequest();
      this.recorder.incrementCounter('desktopLostResponse');
    }
    return sendRequest();
  }
}
