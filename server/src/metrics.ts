import { sql } from 'kysely';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from './database/database';

export type Metrics = ReturnType<typeof createMetrics>;

const SALE_OUTCOMES = ['confirmed', 'rejected', 'timed_out', 'confirmed_late'];

export function createMetrics(db: Database) {
  const registry = new Registry();

  const sales = new Counter({
    name: 'pos_sales_total',
    help: 'Sales that this process settled, by outcome.',
    labelNames: ['outcome'],
    registers: [registry],
  });
  SALE_OUTCOMES.forEach((outcome) => sales.inc({ outcome }, 0));

  const gatewayLatency = new Histogram({
    name: 'pos_gateway_call_duration_seconds',
    help: 'Duration of gateway calls.',
    labelNames: ['operation', 'result'],
    buckets: [0.05, 0.25, 1, 2.5, 5, 15, 30, 60, 120],
    registers: [registry],
  });

  new Gauge({
    name: 'pos_oldest_pending_sale_age_seconds',
    help: 'Age of the oldest pending sale of any process, or 0.',
    registers: [registry],
    async collect() {
      this.set(await getOldestPendingAgeSeconds(db));
    },
  });

  return { registry, sales, gatewayLatency };
}

async function getOldestPendingAgeSeconds(db: Database): Promise<number> {
  const oldest = await db
    .selectFrom('gateway_attempts')
    .innerJoin('transactions', 'id', 'transaction_id')
    .select(sql<number | null>`extract(epoch from max(now() - created_at))::float`.as('ageSeconds'))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return oldest.ageSeconds ?? 0;
}
