import { randomBytes, randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { helpAssistant } from '../../dev/stand-ins/help-assistant';
import { startSmtpServer } from '../../dev/stand-ins/smtp-server';
import { createSmtpMailer } from '../connectors/smtp-mailer';
import { createWebhookVerifier } from '../connectors/webhook-verifier';
import { createLogger } from '../src/logger';
import { createServer } from '../src/server';
import { createApiClient, createUniqueTarget, registerTestStore } from './api-client';
import { createTestDatabase } from './database';
import { createScriptedGateway } from './scripted-gateway';

export const SERVER_SECRET = randomBytes(32).toString('hex');
export const CALLBACK_SECRET = `whsec_${randomBytes(24).toString('base64')}`;

export function sendCallback(
  baseUrl,
  reply,
  { secret = CALLBACK_SECRET, sentAt = new Date() } = {},
) {
  const body = JSON.stringify(reply);
  const id = randomUUID();
  return createApiClient(baseUrl).post('/v1/gateway/callback', body, {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  });
}

/** Starts a server in this process, on its own database, with loopback SMTP and a scripted gateway. */
export async function startTestSystem({ extendServer, ...serverOptions } = {}) {
  const database = await createTestDatabase();
  const gateway = createScriptedGateway();
  const assistant = { ...helpAssistant };
  const logLines = [];
  const mailbox = { messages: [], isRefusing: false };
  const smtpServer = await startSmtpServer((mail) => {
    if (mailbox.isRefusing) throw new Error('mailbox unavailable');
    mailbox.messages.push(mail);
  });

  const server = await createServer({
    databaseUrl: database.url,
    secret: SERVER_SECRET,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    gateway,
    assistant,
    verifyCallback: createWebhookVerifier(CALLBACK_SECRET),
    mailer: createSmtpMailer(smtpServer.url, 'no-reply@distributor.example'),
    ...serverOptions,
  });
  await extendServer?.(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const getMailTo = (address) => mailbox.messages.filter((mail) => mail.to === address);

  return {
    url,
    api: createApiClient(url),
    database,
    gateway,
    assistant,
    logLines,
    mailbox,
    getMailTo,
    getMailedCode: (address) => /\d{6}/.exec(getMailTo(address).at(-1).text)[0],
    createStore: (options) => registerTestStore(url, database, options),

    /** Sends a sale to which the gateway gives `replies`, and returns it as accepted. */
    async sendScriptedSale(store, replies, { target = createUniqueTarget(), ...overrides } = {}) {
      gateway.setReplies(target, replies);
      return (await store.sendSale({ target, ...overrides })).body;
    },

    async stop() {
      await server.close();
      await smtpServer.close();
      await database.drop();
    },
  };
}
