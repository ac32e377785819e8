/** Prints mail instead of sending it. */

import { styleText } from 'node:util';
import type { Mailer } from '../server/mail/mailer';

export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`\n${styleText(['bold', 'inverse'], `Mail to ${to}: ${text.split('\n')[0]}`)}\n`);
  },
};
