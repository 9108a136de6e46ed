import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { FIRST_CHECK_DELAY_MS } from '../../src/sales/status-checks';

const TICK_INTERVAL_MS = 500;
/** Leaves time for a status check or a resubmission before the deadline. */
const PENDING_LIFETIME_MS = 2 * FIRST_CHECK_DELAY_MS;

/** Like `ageSale`, for every queued sale with status $1 that is at least $2 milliseconds old. */
const AGE_QUEUED_SALES = `
  with sale as (
    select id from transactions join gateway_attempts on transaction_id = id
    where status = $1 and created_at <= now() - $2 * interval '1 ms'
    for no key update skip locked
  ), attempt as (
    update gateway_attempts set next_check_at = now() where transaction_id in (table sale)
  )
  update transactions
  set created_at = created_at - $3::interval, failed_at = failed_at - $3::interval
  where id in (table sale)
  returning client_ref`;

/** Brings sales to their deadlines by moving their timestamps into the past. */
export function createClock(database) {
  /** The event names are client references. */
  const deadlines = new EventEmitter();
  let isTicking = false;

  async function expirePendingSales() {
    const sales = await database.query(AGE_QUEUED_SALES, 'pending', PENDING_LIFETIME_MS, '10 min');
    sales.forEach((sale) => deadlines.emit(sale.client_ref));
  }

  async function ageQueue() {
    await expirePendingSales();
    await database.query(AGE_QUEUED_SALES, 'failed', 0, '7 hours');
    return database.queryValue('select count(*)::int from gateway_attempts');
  }

  return {
    /** Resolves when the sale reaches its deadline, or the clock stops. */
    async waitForDeadline(clientRef) {
      if (isTicking) await new Promise((resolve) => deadlines.once(clientRef, resolve));
    },

    /** Expires pending sales until `workload` settles. */
    async tickDuring(workload) {
      isTicking = true;
      async function runTicks() {
        while (isTicking) await Promise.all([expirePendingSales(), sleep(TICK_INTERVAL_MS)]);
      }
      await Promise.all([runTicks(), workload().finally(() => (isTicking = false))]);
      deadlines.eventNames().forEach((clientRef) => deadlines.emit(clientRef));
    },

    /** Takes every queued sale past its deadline, then through its 24 hours of status checks. */
    drainQueue: () =>
      expect
        .poll(ageQueue, { interval: TICK_INTERVAL_MS, timeout: 120_000, message: 'queued sales' })
        .toBe(0),
  };
}
