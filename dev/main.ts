import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from '@fastify/cors';
import getPort from 'get-port';
import { createSmtpMailer } from '../server/connectors/smtp-mailer';
import { migrateDatabase } from '../server/src/database/migrate';
import { createLogger } from '../server/src/logger';
import { createServer } from '../server/src/server';
import { BROWSER_PROJECT, spawnExpo } from './expo';
import { createDatabaseIfMissing, describeDatabaseFailure, getDatabaseUrl } from './local-database';
import { getOrCreateTerminal, getSeedState, seedDatabase } from './seed';
import { helpAssistant } from './stand-ins/help-assistant';
import { createRuleGateway, GATEWAY_RULES } from './stand-ins/rule-gateway';
import { startSmtpServer } from './stand-ins/smtp-server';

const SECRET_URL = new URL('../.dev/server-secret', import.meta.url);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function getOrCreateSecret(): string {
  if (!existsSync(SECRET_URL)) {
    mkdirSync(new URL('.', SECRET_URL), { recursive: true });
    writeFileSync(SECRET_URL, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SECRET_URL, 'utf8');
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const seedState = await getSeedState(databaseUrl);
  if (seedState === 'foreign') {
    exitWithMessage(
      'This database holds a deployment that npm run dev did not seed, and a stand-in must never ' +
        'settle a real sale.\nSet DATABASE_URL to another database.',
    );
  }
  await migrateDatabase(databaseUrl);
  if (seedState === 'empty') await seedDatabase(databaseUrl);
}

async function startApi(databaseUrl: string, secret: string): Promise<string> {
  const smtpServer = await startSmtpServer(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const server = await createServer({
    databaseUrl,
    secret,
    logger: createLogger('warn'),
    gateway: createRuleGateway(),
    assistant: helpAssistant,
    mailer: createSmtpMailer(smtpServer.url, 'no-reply@distributor.example'),
  });
  await server.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 600 });
  const port = await getPort({ port: Number(process.env.PORT ?? 3000) });
  return server.listen({ host: '127.0.0.1', port });
}

/** Starts the bundler, and returns the app's address once its first bundle is built. */
async function startBrowserApp(apiUrl: string): Promise<string> {
  const port = await getPort({ port: 8081 });
  const expo = spawnExpo(
    BROWSER_PROJECT,
    ['start', '--web', '--localhost', '--port', `${port}`],
    apiUrl,
  );
  expo.stderr.pipe(process.stderr);
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode));

  const appUrl = `http://localhost:${port}`;
  let page: Response | undefined;
  while (!page) page = await fetch(appUrl).catch(() => sleep(250, undefined));
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '/';
  await fetch(new URL(bundlePath, appUrl));
  return appUrl;
}

// A sale survives the server's death at any step, so there is nothing to drain.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

const databaseUrl = getDatabaseUrl();
await prepareDatabase(databaseUrl).catch((error: unknown) =>
  exitWithMessage(describeDatabaseFailure(error)),
);
const secret = getOrCreateSecret();
const terminalId = await getOrCreateTerminal(databaseUrl, secret);
const apiUrl = await startApi(databaseUrl, secret);
console.log('Building the app. The first time takes about a minute.');
const appUrl = await startBrowserApp(apiUrl);
const adminPrefix = process.env.DATABASE_URL ? '' : `DATABASE_URL='${databaseUrl}' `;

console.log(`
App:          ${appUrl}
Terminal ID:  ${terminalId}
API:          ${apiUrl}

Open the app, tap "Register this terminal" and choose a PIN.

${GATEWAY_RULES}

Mail is printed here. To act as the administrator:
  ${adminPrefix}npm run admin -- --help

Ctrl-C stops everything.`);
