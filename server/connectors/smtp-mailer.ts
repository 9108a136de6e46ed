import { createTransport } from 'nodemailer';
import type { Mailer } from '../src/mail/mailer';

/** A clerk waits for the mail that carries a code. Nodemailer's defaults run to minutes. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
