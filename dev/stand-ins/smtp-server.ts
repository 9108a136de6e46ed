import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/mail/mailer';

/** Starts an SMTP server on loopback that delivers nothing and passes each message to `onMail`. */
export async function startSmtpServer(onMail: (mail: Mail) => void) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      buffer(stream)
        .then((message) => PostalMime.parse(message))
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => done(), done);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
