/** Records each write that a device accepted, the outcomes that it displayed, and named counters. */

import { isUnsent } from '../../src/stores/queuedWrite';

export class Recorder {
  counters = {};
  #submissions = [];
  #outcomesByWriteId = new Map();

  incrementCounter(name) {
    this.counters[name] = (this.counters[name] ?? 0) + 1;
  }

  recordSubmission(write, userId) {
    this.#submissions.push({ write, userId });
    this.incrementCounter(write.kind);
  }

  /** Ignores a write that is still unsent, and an outcome that is already recorded. */
  recordOutcome(queuedWrite) {
    if (isUnsent(queuedWrite)) return;
    const { write, state, revision, reason } = queuedWrite;
    const outcomes = this.#outcomesByWriteId.get(write.id) ?? [];
    if (outcomes.some((outcome) => outcome.state === state && outcome.revision === revision))
      return;
    this.#outcomesByWriteId.set(write.id, [...outcomes, { state, revision, reason }]);
    this.incrementCounter(state);
  }

  /** Returns each write with its distinct outcomes. A correct run has exactly one per write. */
  listSubmissions() {
    return this.#submissions.map((submission) => ({
      ...submission,
      outcomes: this.#outcomesByWriteId.get(submission.write.id) ?? [],
    }));
  }
}
