import { subtractMoney, sumMoney, toMoney } from '@pos/contract/money';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { createStore, database, sendScriptedSale, stop } = await startTestSystem();
afterAll(stop);

/** Midnight between 7 and 8 January in Mexico City. */
const MIDNIGHT_MS = Date.parse('2026-01-08T06:00:00Z');
const PERIOD = 'from=2026-01-07&to=2026-01-08';
const GATEWAY_STATUSES = {
  pending: 'ACCEPTED',
  failed: 'REJECTED',
  confirmed: 'CONFIRMED',
  reversed: 'CONFIRMED',
};

const salePlans = fc.array(
  fc.record({
    amount: fc.integer({ min: 1000, max: 30_000 }).map((cents) => toMoney(`${cents}e-2`)),
    operatorCode: fc.constantFrom('AURA', 'BRISA'),
    status: fc.constantFrom(...Object.keys(GATEWAY_STATUSES)),
    offsetMs: fc.constantFrom(-7_200_000, -1, 0, 1, 7_200_000),
    isFollowedByPayout: fc.boolean(),
  }),
  { minLength: 20, maxLength: 30 },
);

async function createHistory(plans) {
  const store = await createStore({ balance: '10000.00' });
  for (const { amount, operatorCode, status, offsetMs, isFollowedByPayout } of plans) {
    const order = { amount, operator_id: database.productIds[operatorCode] };
    const sale = await sendScriptedSale(store, { submit: GATEWAY_STATUSES[status] }, order);
    if (status === 'pending') continue;
    await store.waitForOutcome(sale);
    await database.query(
      'update transactions set created_at = $2 where id = $1',
      sale.id,
      new Date(MIDNIGHT_MS + offsetMs),
    );
    if (isFollowedByPayout) await database.query('select pay_commission($1)', store.terminalId);
    if (status === 'reversed')
      await database.query(`select reverse_transaction($1, 'Wrong number')`, sale.id);
  }
  return store;
}

const sumField = (rows, field) => sumMoney(rows.map((row) => row[field]));

describe.for(fc.sample(salePlans, { seed: 1, numRuns: 4 }))(
  'generated history %#',
  async (plans) => {
    const store = await createHistory(plans);
    const { body: summary } = await store.get(`/v1/reports/summary?${PERIOD}`);
    const { items: entries } = (await store.get('/v1/statement?limit=100')).body;
    const { items: sales } = (await store.get(`/v1/transactions?limit=100&${PERIOD}`)).body;

    it('takes as much cash as its sales removed from the ledger', () => {
      const saleEntries = entries.filter((entry) =>
        sales.some((sale) => sale.id === entry.sale?.id),
      );
      expect(summary.confirmed.amount).toBe(subtractMoney('0.00', sumField(saleEntries, 'amount')));
    });

    it('splits the days at local midnight', () => {
      const confirmedPlans = plans.filter((plan) => plan.status === 'confirmed');
      expect(summary.by_day.map((day) => day.amount)).toEqual([
        sumField(
          confirmedPlans.filter((plan) => plan.offsetMs < 0),
          'amount',
        ),
        sumField(
          confirmedPlans.filter((plan) => plan.offsetMs >= 0),
          'amount',
        ),
      ]);
    });

    it.each(['by_type', 'by_operator', 'by_day'])(
      'has a %s that adds up to the total',
      (breakdown) => {
        expect(sumField(summary[breakdown], 'amount')).toBe(summary.confirmed.amount);
      },
    );

    it('has earned the commission of its confirmed sales', () => {
      const expected = sumField(
        sales.filter((sale) => sale.status === 'confirmed'),
        'commission',
      );
      expect([summary.confirmed.commission, summary.commission_to_date.earned]).toEqual([
        expected,
        expected,
      ]);
    });

    it("has been paid the ledger's commission entries", () => {
      const payouts = entries.filter((entry) => entry.kind === 'commission');
      expect(summary.commission_to_date.paid).toBe(sumField(payouts, 'amount'));
    });

    it('has a statement in which each balance is the sum of the entries up to it', async () => {
      const expected = entries.map((_, index) => sumField(entries.slice(index), 'amount'));
      expect(entries.map((entry) => entry.balance_after)).toEqual(expected);
      expect(await store.getBalance()).toBe(expected[0]);
    });
  },
);

describe('the CSV export', () => {
  async function exportRows(store) {
    await database.query(
      `update transactions set created_at = '2026-01-08T02:30Z' where store_id = $1`,
      store.id,
    );
    return parse((await store.get(`/v1/reports/sales.csv?${PERIOD}`)).body, {
      columns: true,
      bom: true,
    });
  }

  it('keeps a formula and a reference with leading zeros as text', async () => {
    const store = await createStore();
    const order = { type: 'payment', operator_id: database.productIds.LUZ, target: '0012345678' };
    const submit = { status: 'CONFIRMED', provider_ref: '=SUM(1,2)' };
    await store.waitForOutcome(await sendScriptedSale(store, { submit }, order));
    expect(await exportRows(store)).toMatchObject([
      {
        'Date and time': '2026-01-07 20:30:00',
        'Number or reference': "'0012345678",
        'Operator reference': "'=SUM(1,2)",
        Amount: '20.00',
      },
    ]);
  });

  it('holds every sale once across its pages', async () => {
    const store = await createStore({ balance: '20000.00' });
    for (let round = 0; round < 11; round += 1) await runInParallel(50, () => store.completeSale());
    const saleIds = (await exportRows(store)).map((row) => row['Transaction ID']);
    expect([saleIds.length, new Set(saleIds).size]).toEqual([550, 550]);
  });
});

it('refuses a period of more than 366 days', async () => {
  const store = await createStore();
  const { body } = await store.get('/v1/reports/summary?from=2025-01-01&to=2026-01-02');
  expect(body.detail).toContain('at most 366 days');
});
