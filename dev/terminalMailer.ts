/** Prints mail instead of sending it. */

import type { Mailer } from '../server/mail/mailer';

export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`\nMail to ${to}: ${text.split('\n')[0]}\n`);
  },
};
