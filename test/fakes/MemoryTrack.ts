/** A server in memory, with the same handles as `openTrack` and a network that tests control. */

import { Unreachable } from '../../src/services/raceClient';
import { staffing } from '../support/crew';
import { smallEvent } from '../support/smallEvent';
import { MemoryClient } from './MemoryClient';
import { MemoryEvent } from './MemoryEvent';

export class MemoryTrack {
  origin = 'https://track.example';
  offline = false;
  /** Milliseconds that each call takes. */
  latency = 0;
  /** Answers every new write with a 403. */
  forbidWrites = false;
  /** How many times an event has been polled. */
  reads = 0;

  users = new Map();
  sessions = new Map();
  codes = new Map();
  events = new Map();
  receipts = new Map();
  ahead = 0;

  now = () => new Date(Date.now() + this.ahead);
  moveClock = (milliseconds) => void (this.ahead += milliseconds);
  connect = (link) => new MemoryClient(this, link);
  codeSentTo = (email) => this.codes.get(email);

  async travel() {
    if (this.latency > 0) await new Promise((resolve) => setTimeout(resolve, this.latency));
    if (this.offline) throw new Unreachable();
  }

  async publish(published = smallEvent()) {
    const event = new MemoryEvent(this.now);
    const { id: eventId, desktop, idOf, invitation } = event;
    await desktop.publish(published);
    this.events.set(eventId, event);
    return {
      eventId,
      joinCode: invitation.joinCode,
      desktop,
      idOf,
      hire: staffing(this, eventId, desktop),
    };
  }
}
