/** A real SMTP server on loopback, which can be stopped and started again on the same port. */

import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** `options` go to the SMTP server. */
export async function startSmtpServer(options) {
  const lastMessageByRecipient = new Map();
  let smtp;
  let port = 0;

  async function start() {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      async onData(stream, { envelope }, accept) {
        lastMessageByRecipient.set(envelope.rcptTo[0].address, await text(stream));
        accept();
      },
      ...options,
    }).on('error', () => {});
    await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
    port = smtp.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    codeSentTo: (email) => /code is (\d{6})/.exec(lastMessageByRecipient.get(email))[1],
  };
}
