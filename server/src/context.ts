import type { Logger } from 'pino';
import type { Credentials } from './accounts/credentials';
import type { Assistant } from './assistant/assistant';
import type { BackgroundTasks } from './async/background-tasks';
import type { CatalogCache } from './catalog/catalog';
import type { Database } from './database/database';
import type { StatementPool } from './database/prepared-statements';
import type { GatewayCaller } from './gateway/gateway-caller';
import type { RateLimits } from './http/rate-limits';
import type { Mailer } from './mail/mailer';
import type { Metrics } from './metrics';
import type { SettlementWatcher } from './sales/settlement-watcher';

/** The dependencies of one server process. Functions take it, or a part of it, first. */
export interface Context {
  db: Database;
  statements: StatementPool;
  logger: Logger;
  metrics: Metrics;
  tasks: BackgroundTasks;
  rateLimits: RateLimits;
  credentials: Credentials;
  catalogCache: CatalogCache;
  settlementWatcher: SettlementWatcher;
  gateway: GatewayCaller;
  mailer: Mailer | undefined;
  assistant: Assistant | undefined;
}
