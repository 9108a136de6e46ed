import { afterAll, describe, expect, it } from 'vitest';
import { runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { createStore, database, sendScriptedSale, stop } = await startTestSystem();
afterAll(stop);

const getIds = (sales) => sales.map((sale) => sale.id);

describe('the list of sales', async () => {
  const store = await createStore({ balance: '500.00' });
  const reversed = await store.completeSale({ target: '3319876000' });
  await database.query(`select reverse_transaction($1, 'Wrong number')`, reversed.id);
  await database.query(
    `update transactions set created_at = '2026-01-08T02:30Z' where id = $1`,
    reversed.id,
  );
  const topUp = await store.completeSale({ target: '2221234567' });
  const payment = await store.completeSale({
    type: 'payment',
    operator_id: database.productIds.LUZ,
    target: 'ab-0099-88',
  });
  const failed = await store.waitForOutcome(await sendScriptedSale(store, { submit: 'REJECTED' }));
  const pending = await sendScriptedSale(store, { submit: 'ACCEPTED' });

  it.each([
    [{}, [pending, failed, payment, topUp, reversed]],
    [{ type: 'payment', status: '', cursor: '' }, [payment]],
    [{ status: 'pending' }, [pending]],
    [{ status: 'confirmed' }, [payment, topUp]],
    [{ status: 'failed' }, [failed]],
    [{ status: 'reversed' }, [reversed]],
    [{ status: 'confirmed', type: 'topup' }, [topUp]],
    [{ client_ref: topUp.client_ref }, [topUp]],
    [{ from: '2026-01-07', to: '2026-01-07' }, [reversed]],
    [{ from: '2026-01-08', to: '2026-01-08' }, []],
    [{ search: '(222) 123-4567' }, [topUp]],
    [{ search: '+521 222 123 4567' }, [topUp]],
    [{ search: '3 45 6' }, [topUp]],
    [{ search: 'b 0099' }, [payment]],
    [{ search: '%' }, []],
  ])('filters by %j', async (query, expected) => {
    expect(getIds(await store.listSales(query))).toEqual(getIds(expected));
  });

  it("excludes another store's sale, even by its client_ref", async () => {
    const otherStore = await createStore();
    expect(await otherStore.listSales()).toEqual([]);
    expect(await otherStore.listSales({ client_ref: topUp.client_ref })).toEqual([]);
  });

  it.each([
    ['GET', ''],
    ['GET', '/receipt'],
    ['POST', '/status-check'],
  ])("responds to %s {id}%s of another store's sale with 404", async (method, suffix) => {
    const otherStore = await createStore();
    const { status } = await otherStore.sendRequest(
      method,
      `/v1/transactions/${topUp.id}${suffix}`,
    );
    expect(status).toBe(404);
  });
});

it('pages through sales of one timestamp without gaps or repeats', async () => {
  const store = await createStore({ balance: '500.00' });
  const sales = await runInParallel(7, () => store.completeSale());
  await database.query('update transactions set created_at = now() where store_id = $1', store.id);

  const { body: firstPage } = await store.get('/v1/transactions?limit=4');
  await store.completeSale();
  const { body: lastPage } = await store.get(
    `/v1/transactions?limit=4&cursor=${firstPage.next_cursor}`,
  );

  expect(getIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(getIds(sales).sort());
  expect(lastPage.next_cursor).toBeNull();
});

describe('the duplicates of a sale', () => {
  async function listDuplicates(store, { type, target, amount }) {
    const { body } = await store.get(
      `/v1/duplicates?${new URLSearchParams({ type, target, amount })}`,
    );
    return getIds(body.items);
  }

  it('include a pending sale', async () => {
    const store = await createStore();
    const sale = await sendScriptedSale(store, { submit: 'ACCEPTED' });
    expect(await listDuplicates(store, sale)).toEqual([sale.id]);
  });

  it('include a sale that timed out 14 minutes ago', async () => {
    const store = await createStore();
    const sale = await sendScriptedSale(store, { submit: 'ACCEPTED' });
    await database.ageSale(sale.id, '10 minutes');
    await store.waitForOutcome(sale);
    await database.ageSale(sale.id, '14 minutes');
    expect(await listDuplicates(store, sale)).toEqual([sale.id]);
  });

  it.each([
    ['14 minutes', 1],
    ['16 minutes', 0],
  ])('confirmed %s ago number %i', async (age, expectedCount) => {
    const store = await createStore();
    const sale = await store.completeSale();
    await database.ageSale(sale.id, age);
    expect(await listDuplicates(store, sale)).toHaveLength(expectedCount);
  });

  it('exclude a rejected sale', async () => {
    const store = await createStore();
    const sale = await store.waitForOutcome(await sendScriptedSale(store, { submit: 'REJECTED' }));
    expect(await listDuplicates(store, sale)).toEqual([]);
  });

  it('exclude another amount', async () => {
    const store = await createStore();
    const sale = await store.completeSale({ amount: '20.00' });
    expect(await listDuplicates(store, { ...sale, amount: '30.00' })).toEqual([]);
  });
});

it('lists each regular number once, with its latest sale', async () => {
  const store = await createStore();
  await store.completeSale({ target: '2221234567', amount: '20.00' });
  const otherSale = await store.completeSale({ target: '2227654321' });
  const latestSale = await store.completeSale({ target: '2221234567', amount: '30.00' });
  expect((await store.get('/v1/regulars?type=topup')).body.items).toEqual([latestSale, otherSale]);
});
