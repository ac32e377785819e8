/** An SMTP server that stops when the current test finishes. */

import { onTestFinished } from 'vitest';
import { startSmtpServer } from '../support/smtpServer';

export async function startTestSmtpServer(options) {
  const smtp = await startSmtpServer(options);
  onTestFinished(smtp.stop);
  return smtp;
}
