import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { FIRST_CHECK_DELAY_MS } from '../../src/sales/status-checks';

const TICK_INTERVAL_MS = 500;
const DRAIN_OPTIONS = { interval: 1000, timeout: 120_000 };
/** Leaves time for a status check or a resubmission before the deadline. */
const PENDING_LIFETIME_MS = 2 * FIRST_CHECK_DELAY_MS;

const IS_UNRESOLVED = `status = 'pending' and created_at < now() - interval '${PENDING_LIFETIME_MS} ms'`;
const HAS_JUST_TIMED_OUT = `failed_at > now() - interval '1 hour'`;
const AWAITS_LATE_CHECK = `status = 'failed' and next_check_at > now()`;

/** Brings sales to their deadlines by moving their timestamps into the past. */
export function createClock(database) {
  /** The event names are client references. */
  const deadlines = new EventEmitter();
  let isTicking = false;

  /** Like `database.ageSale`, for every queued sale that meets the SQL `condition`. */
  function ageSales(condition, interval) {
    return database.query(
      `with sale as (
         select id from transactions join gateway_attempts on transaction_id = id
         where ${condition}
         for no key update skip locked
       ), attempt as (
         update gateway_attempts set next_check_at = now() where transaction_id in (table sale)
       )
       update transactions
       set created_at = created_at - $1::interval, failed_at = failed_at - $1::interval
       where id in (table sale)
       returning client_ref`,
      interval,
    );
  }

  async function expirePendingSales() {
    const sales = await ageSales(IS_UNRESOLVED, '10 minutes');
    sales.forEach((sale) => deadlines.emit(sale.client_ref));
  }

  async function runTicks() {
    while (isTicking) {
      await expirePendingSales();
      // Older sales are checked less often. Without this, status checks would dominate a long run.
      await ageSales(HAS_JUST_TIMED_OUT, '2 hours');
      await sleep(TICK_INTERVAL_MS);
    }
  }

  async function countUnresolvedSales(deliveries) {
    const sales = await database.query(
      'select client_ref, status from transactions join gateway_attempts on transaction_id = id',
    );
    return sales.filter((sale) => sale.status === 'pending' || deliveries.has(sale.client_ref))
      .length;
  }

  return {
    /** Resolves when the sale reaches its deadline, or the clock stops. */
    async waitForDeadline(clientRef) {
      if (isTicking) await new Promise((resolve) => deadlines.once(clientRef, resolve));
    },

    /** Expires pending sales until `workload` settles. */
    async tickDuring(workload) {
      isTicking = true;
      await Promise.all([runTicks(), workload().finally(() => (isTicking = false))]);
      deadlines.eventNames().forEach((clientRef) => deadlines.emit(clientRef));
    },

    /**
     * Repeats status checks until no sale is pending and none of `deliveries` is queued. Moving the
     * clock by 24 hours instead would leave a timed-out sale one check where it really gets dozens.
     */
    async drainQueue(deliveries) {
      await vi.waitFor(async () => {
        await expirePendingSales();
        await ageSales(AWAITS_LATE_CHECK, '0 s');
        expect(
          await countUnresolvedSales(deliveries),
          'pending or delivered sales in the queue',
        ).toBe(0);
      }, DRAIN_OPTIONS);
    },
  };
}
