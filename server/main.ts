import { createChatAssistant } from './connectors/chat-assistant';
import { createHttpGateway } from './connectors/http-gateway';
import { createSmtpMailer } from './connectors/smtp-mailer';
import { createWebhookVerifier } from './connectors/webhook-verifier';
import { loadEnvFile } from './env-file';
import { parseSettings, SettingsError, type Settings } from './settings';
import { migrateDatabase } from './src/database/migrate';
import { createLogger } from './src/logger';
import { createServer } from './src/server';

const SHUTDOWN_TIMEOUT_MS = 30_000;

function createConnectors(settings: Settings) {
  const { GATEWAY_CALLBACK_SECRET, SMTP_URL, MAIL_FROM, ASSISTANT_URL, ASSISTANT_MODEL } = settings;
  return {
    gateway: createHttpGateway(settings.GATEWAY_URL, settings.GATEWAY_TOKEN),
    verifyCallback: GATEWAY_CALLBACK_SECRET
      ? createWebhookVerifier(GATEWAY_CALLBACK_SECRET)
      : undefined,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    assistant:
      ASSISTANT_URL && ASSISTANT_MODEL
        ? createChatAssistant(ASSISTANT_URL, ASSISTANT_MODEL, settings.ASSISTANT_KEY)
        : undefined,
  };
}

/** Returns a rejection handler that attributes the failure to the named settings. */
function attributeErrorTo(settingNames: string) {
  return (error: unknown): never => {
    throw new SettingsError(`${settingNames} cannot be used: ${(error as Error).message}`);
  };
}

async function runServer(): Promise<void> {
  loadEnvFile();
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);

  await migrateDatabase(settings.DATABASE_URL).catch(attributeErrorTo('DATABASE_URL'));
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    secret: settings.SERVER_SECRET,
    metricsToken: settings.METRICS_TOKEN,
    trustProxy: settings.TRUST_PROXY,
    logger,
    ...createConnectors(settings),
  });
  const url = await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(attributeErrorTo('HOST and PORT'));
  logger.info({ url }, 'listening');

  // The handlers stay installed: npm forwards a signal that the process has already received.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info('draining');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await server.close();
}

try {
  await runServer();
  // A gateway call that outlasted the drain would keep the process alive. Status checks resolve it.
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
