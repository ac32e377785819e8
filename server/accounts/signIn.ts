/** Sign-in by emailed code. Nothing here tells whether an account exists until the code is right. */

import { timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  type SessionReply,
  type SessionRequest,
} from '../../domain/api';
import { DAY, MINUTE } from '../../domain/limits';
import type { User } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { atDoor } from '../database/actors';
import { one, type Database, type Transaction } from '../database/database';
import type { Mail, Mailer } from '../mail/mailer';
import { hashOf, newCode, newToken } from '../secrets';
import { USER_COLUMNS } from './profile';
import { allowance, refund } from './throttles';

const TRIES = 5;
const SESSION_LIFE = 30 * DAY;

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Gatehand sign-in code',
    text: [
      `Your Gatehand sign-in code is ${code}`,
      `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message.',
    ].join('\n\n'),
  };
}

export async function sendCode(
  database: Database,
  mailer: Mailer,
  { email, address, now }: { email: string; address: string; now: Date },
): Promise<void> {
  const attempts = await atDoor(database, async (tx) => {
    const toEmail = await allowance(tx, 'codesToEmail', email, now);
    const fromAddress = await allowance(tx, 'codesFromAddress', address, now);
    return Promise.all([toEmail.spend(), fromAddress.spend()]);
  });

  // No connection is held while the mail goes, and a code that never left replaces nothing.
  const code = newCode('0123456789', SIGN_IN_CODE_DIGITS);
  try {
    await mailer.send(codeMail(email, code));
  } catch (cause) {
    await atDoor(database, (tx) => refund(tx, attempts));
    throw new Refusal('unavailable', "The sign-in email couldn't be sent. Try again shortly.", {
      cause,
    });
  }

  await atDoor(database, (tx) =>
    tx.query(
      `insert into sign_in_codes values ($1, $2, $3, $4)
       on conflict (email) do update set code_hash = $2, tries_left = $3, expires_at = $4`,
      [
        email,
        hashOf(`${email} ${code}`),
        TRIES,
        new Date(now.getTime() + SIGN_IN_CODE_MINUTES * MINUTE),
      ],
    ),
  );
}

async function redeemCode(tx: Transaction, { email, code }: SessionRequest, now: Date) {
  const failures = await allowance(tx, 'wrongCodes', email, now);
  const [sent] = await tx.query<{ code_hash: Buffer }>(
    `update sign_in_codes set tries_left = tries_left - 1
     where email = $1 and tries_left > 0 and expires_at > $2 returning code_hash`,
    [email, now],
  );
  const right = sent !== undefined && timingSafeEqual(sent.code_hash, hashOf(`${email} ${code}`));
  if (right) tx.send('delete from sign_in_codes where email = $1', [email]);
  else await failures.spend();
  return right;
}

async function findOrCreateUser(tx: Transaction, request: SessionRequest, now: Date) {
  const [known] = await tx.query<User>(`select ${USER_COLUMNS} from users where email = $1`, [
    request.email,
  ]);
  if (known) return known;
  // Throwing rolls the redemption back, so the same code works once the name is given.
  if (!request.displayName) {
    throw new Refusal('name_required', 'Enter the name that the rest of the crew will see.');
  }
  return one(
    tx.query<User>(
      `insert into users (email, display_name, created_at) values ($1, $2, $3) returning ${USER_COLUMNS}`,
      [request.email, request.displayName, now],
    ),
  );
}

export async function openSession(
  database: Database,
  request: SessionRequest,
  now: Date,
): Promise<SessionReply> {
  const session = await atDoor(database, async (tx) => {
    // A wrong try has to be committed, so it is refused only after the transaction.
    if (!(await redeemCode(tx, request, now))) return undefined;
    const user = await findOrCreateUser(tx, request, now);
    const token = newToken();
    tx.send('insert into sessions values ($1, $2, $3)', [
      hashOf(token),
      user.id,
      new Date(now.getTime() + SESSION_LIFE),
    ]);
    return { token, user };
  });
  if (!session) {
    throw new Refusal(
      'wrong_code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
  return session;
}
