import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { Credentials } from './accounts/credentials';
import { registerAccountRoutes } from './accounts/routes';
import { deleteExpiredSessions } from './accounts/sessions';
import { deleteExpiredCodes } from './accounts/verification-codes';
import type { Assistant } from './assistant/assistant';
import { registerAssistantRoutes } from './assistant/routes';
import { BackgroundTasks } from './async/background-tasks';
import { registerBalanceRoutes } from './balance/routes';
import { CatalogCache } from './catalog/catalog';
import { registerCatalogRoutes } from './catalog/routes';
import type { Context } from './context';
import { openDatabase, SERVER_TIMEOUTS } from './database/database';
import { StatementPool } from './database/prepared-statements';
import type { CallbackVerifier, Gateway } from './gateway/gateway';
import { GatewayCaller } from './gateway/gateway-caller';
import { createHttpServer } from './http/http-server';
import { registerOperationsRoutes } from './http/operations-routes';
import { RateLimits } from './http/rate-limits';
import { sendAdminMail } from './mail/admin-mail';
import type { Mailer } from './mail/mailer';
import { createMetrics } from './metrics';
import { registerPushChannel } from './notifications/push-channel';
import { registerNotificationRoutes } from './notifications/routes';
import { registerReportRoutes } from './reports/routes';
import { registerCallbackRoute } from './sales/callback-route';
import { registerSaleRoutes } from './sales/routes';
import { SettlementWatcher } from './sales/settlement-watcher';
import { deleteAbandonedAttempts, startDueStatusChecks } from './sales/status-checks';

const DRAIN_TIMEOUT_MS = 8000;

export interface ServerOptions {
  /** Of a database that has been migrated. */
  databaseUrl: string;
  secret: string;
  logger: Logger;
  gateway: Gateway;
  /** Without one, no callback is accepted. */
  verifyCallback?: CallbackVerifier;
  /** Without one, a step that needs a mailed code is refused. */
  mailer?: Mailer;
  assistant?: Assistant;
  /** Without one, /metrics does not exist. */
  metricsToken?: string;
  trustProxy?: string;
}

/** Builds the server and starts its background work. The caller calls `listen` and `close`. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const context = createContext(options);
  const server = createHttpServer(context.logger, options.trustProxy);

  await registerPushChannel(server, context, options.databaseUrl);
  registerOperationsRoutes(server, context, options.metricsToken);
  registerAccountRoutes(server, context);
  registerBalanceRoutes(server, context);
  registerCatalogRoutes(server, context);
  registerSaleRoutes(server, context);
  await registerCallbackRoute(server, context, options.verifyCallback);
  registerReportRoutes(server, context);
  registerNotificationRoutes(server, context);
  registerAssistantRoutes(server, context);

  const { db, statements, tasks, settlementWatcher } = context;
  tasks.repeat('start status checks', 250, () => startDueStatusChecks(context));
  tasks.repeat('poll awaited sales', 100, () => settlementWatcher.pollDatabase());
  tasks.repeat('send admin mail', 10_000, () => sendAdminMail(context));
  tasks.repeat('delete expired sessions', 60_000, () => deleteExpiredSessions(db));
  tasks.repeat('delete expired codes', 60_000, () => deleteExpiredCodes(db));
  tasks.repeat('delete abandoned attempts', 3_600_000, () => deleteAbandonedAttempts(db));

  server.addHook('preClose', (done) => {
    settlementWatcher.close();
    done();
  });
  server.addHook('onClose', async () => {
    await tasks.drain(DRAIN_TIMEOUT_MS);
    await Promise.all([db.destroy(), statements.close()]);
  });
  return server;
}

function createContext(options: ServerOptions): Context {
  const { databaseUrl, logger, mailer, assistant } = options;
  const db = openDatabase({ connectionString: databaseUrl, ...SERVER_TIMEOUTS });
  const statements = new StatementPool(databaseUrl);
  const metrics = createMetrics(db);
  return {
    db,
    statements,
    logger,
    metrics,
    tasks: new BackgroundTasks(logger),
    rateLimits: new RateLimits(),
    credentials: new Credentials(options.secret),
    catalogCache: new CatalogCache(db),
    settlementWatcher: new SettlementWatcher(statements),
    gateway: new GatewayCaller(options.gateway, metrics),
    mailer,
    assistant,
  };
}
