/** The one way that a rule says no: a code for programs and a message fit to show. */

const STATUS_OF = {
  invalid: 400,
  wrong_code: 400,
  signed_out: 401,
  forbidden: 403,
  not_member: 403,
  not_found: 404,
  conflict: 409,
  gate_full: 409,
  last_promoter: 409,
  too_large: 413,
  incomplete: 422,
  name_required: 422,
  throttled: 429,
  fault: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof STATUS_OF;
export const REFUSAL_CODES = Object.keys(STATUS_OF) as [RefusalCode, ...RefusalCode[]];

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;

  constructor(code: RefusalCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'Refusal';
    this.code = code;
    this.status = STATUS_OF[code];
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}

export function notMember(): Refusal {
  return new Refusal('not_member', 'You are not on the staff of this event.');
}
