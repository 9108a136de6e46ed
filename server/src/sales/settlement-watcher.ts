import { EventEmitter } from 'node:events';
import type { StatementPool } from '../database/prepared-statements';

const FIND_SETTLED_SALES = {
  name: 'find_settled_sales',
  text: `select id from transactions where id = any($1) and status <> 'pending'`,
};

/** Lets a status request wait for a sale's outcome without holding a database connection. */
export class SettlementWatcher {
  readonly #statements: StatementPool;
  /** The event names are sale IDs. */
  readonly #waiters = new EventEmitter().setMaxListeners(0);
  #isClosed = false;

  constructor(statements: StatementPool) {
    this.#statements = statements;
  }

  /** Resolves when the sale settles, `timeoutMs` passes or the server shuts down. */
  waitForSettlement(saleId: string, timeoutMs: number): Promise<void> {
    if (this.#isClosed) return Promise.resolve();
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        this.#waiters.off(saleId, finish);
        resolve();
      };
      const timer = setTimeout(finish, timeoutMs);
      this.#waiters.on(saleId, finish);
    });
  }

  notifySettled(saleId: string): void {
    this.#waiters.emit(saleId);
  }

  /** Finds the awaited sales that another process has settled, with one query for all of them. */
  async pollDatabase(): Promise<void> {
    const saleIds = this.#waiters.eventNames();
    if (saleIds.length === 0) return;
    const rows = await this.#statements.execute<{ id: string }>(FIND_SETTLED_SALES, [saleIds]);
    rows.forEach(({ id }) => this.notifySettled(id));
  }

  close(): void {
    this.#isClosed = true;
    this.#waiters.eventNames().forEach((saleId) => this.#waiters.emit(saleId));
  }
}
