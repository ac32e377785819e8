/** The calls that the app can make. Each gives its reply, or throws a `Refusal` or `Unreachable`. */

import type {
  ActivityReply,
  DayReply,
  JoinCodeReply,
  ListedEvent,
  SessionReply,
  SessionRequest,
  StaffReply,
  WriteReply,
} from '../../domain/api';
import type { JoinRole } from '../../domain/joinCodes';
import type { Role, User } from '../../domain/records';
import type { Write } from '../../domain/writes';

export interface RaceClient {
  requestCode(email: string): Promise<unknown>;
  openSession(request: SessionRequest): Promise<SessionReply>;
  closeSession(): Promise<unknown>;
  rename(displayName: string): Promise<User>;
  deleteAccount(): Promise<unknown>;
  listEvents(): Promise<ListedEvent[]>;
  joinEvent(code: string): Promise<ListedEvent>;
  readDay(eventId: string, cursor?: string): Promise<DayReply>;
  send(write: Write): Promise<WriteReply>;
  listStaff(eventId: string): Promise<StaffReply>;
  changeRole(eventId: string, userId: string, role: Role): Promise<unknown>;
  removeMember(eventId: string, userId: string): Promise<unknown>;
  regenerateJoinCode(eventId: string, role?: JoinRole): Promise<JoinCodeReply>;
  readActivity(eventId: string, before?: number): Promise<ActivityReply>;
}

export interface Link {
  /** The server's origin. */
  server: string;
  token?: string;
  /** Hears the server's clock, in milliseconds, with each reply. */
  onServerTime?: (time: number) => void;
}

export type Connect = (link: Link) => RaceClient;

/** No answer came from our server: no network, a timeout, or someone else's page in its place. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super("Can't reach the server. Check your signal and try again.", options);
    this.name = 'Unreachable';
  }
}
