/** Sends mail through an SMTP server. */

import nodemailer from 'nodemailer';
import { SECOND } from '../../domain/limits';
import type { Mailer } from './mailer';

// Short enough that the app hears why before its own 10 s timeout.
const TIMEOUT = 7 * SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
