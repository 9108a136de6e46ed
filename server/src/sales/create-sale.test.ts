import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';
import { WRONG_PIN } from '../../test/api-client';
import { countOutcomes, runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { createStore, database, gateway, stop } = await startTestSystem();
const { productIds } = database;
afterAll(stop);

const PACKAGE_ORDER = { type: 'package', package_id: productIds['AURA-WEEK'], amount: '50.00' };

function insertOperator() {
  return database.queryValue(
    `insert into operators (code, name, kind, min_amount, max_amount, preset_amounts, commission_rate)
     values ($1, 'Faro', 'mobile', 10, 500, '{20,50}', 0.1) returning id`,
    randomUUID(),
  );
}

describe('an accepted sale', () => {
  it('is returned as pending, with its commission rounded half up', async () => {
    const store = await createStore();
    const { status, body } = await store.sendSale({ amount: '11.00' });
    expect(status).toBe(201);
    expect(body).toMatchObject({ status: 'pending', amount: '11.00', commission: '0.61' });
  });

  it('is returned exactly as it was stored', async () => {
    const store = await createStore();
    gateway.setReplies('2221110001', { submit: 'ACCEPTED' });
    const { body: sale } = await store.sendSale({ ...PACKAGE_ORDER, target: '2221110001' });
    expect(await store.getSale(sale)).toEqual(sale);
  });

  it('lowers the balance by its amount alone', async () => {
    const store = await createStore({ balance: '100.00' });
    await store.completeSale({ amount: '20.00' });
    expect(await store.getBalance()).toBe('80.00');
  });

  it('may spend the whole balance', async () => {
    const store = await createStore({ balance: '20.00' });
    await store.completeSale({ amount: '20.00' });
    expect(await store.getBalance()).toBe('0.00');
  });

  it.each([
    [
      { target: '+521 222 123 4567', amount: '20,50' },
      { operator_code: 'AURA', target: '2221234567', amount: '20.50' },
    ],
    [
      { ...PACKAGE_ORDER, target: '(222) 123-4567' },
      { operator_code: 'AURA', package_code: 'AURA-WEEK', target: '2221234567', amount: '50.00' },
    ],
    [
      { type: 'payment', operator_id: productIds.LUZ, target: '0012 3456-78', amount: '85.40' },
      { operator_code: 'LUZ', target: '0012345678', amount: '85.40' },
    ],
  ])('reaches the gateway in canonical form: %j', async (order, expected) => {
    const store = await createStore();
    const { client_ref } = await store.completeSale(order);
    expect(gateway.getSubmissions(client_ref)).toEqual([{ client_ref, ...expected }]);
  });

  it('keeps its operator name and commission when the catalog changes', async () => {
    const store = await createStore();
    const operatorId = await insertOperator();
    const sale = await store.completeSale({ operator_id: operatorId });
    await database.query(
      `update operators set name = 'X', commission_rate = 0 where id = $1`,
      operatorId,
    );
    expect(await store.getSale(sale)).toMatchObject({ operator_name: 'Faro', commission: '2.00' });
  });
});

describe('a refused sale', () => {
  it.each([
    ['insufficient_balance', { amount: '100.01' }],
    ['wrong_pin', { pin: WRONG_PIN }],
    ['amount_out_of_range', { amount: '9.99' }],
    ['amount_out_of_range', { amount: '500.01' }],
    ['product_unavailable', { operator_id: randomUUID() }],
    ['product_unavailable', { operator_id: productIds.LUZ }],
    ['product_unavailable', { type: 'payment' }],
    ['product_unavailable', { package_id: productIds['AURA-WEEK'] }],
    ['product_unavailable', { ...PACKAGE_ORDER, operator_id: productIds.BRISA }],
    ['price_changed', { ...PACKAGE_ORDER, amount: '45.00' }],
    ['invalid_request', { amount: 20 }],
    ['invalid_request', { amount: '20.005' }],
    ['invalid_request', { amount: '-20.00' }],
    ['invalid_request', { target: '1234567' }],
  ])('gets %s for %j and changes nothing', async (code, order) => {
    const store = await createStore({ balance: '100.00' });
    expect((await store.sendSale(order)).body.code).toBe(code);
    expect(await store.listSales()).toEqual([]);
    expect(await store.getBalance()).toBe('100.00');
  });

  it('follows the deactivation of its operator at once', async () => {
    const store = await createStore();
    const operatorId = await insertOperator();
    await store.completeSale({ operator_id: operatorId });
    await database.query('update operators set active = false where id = $1', operatorId);
    expect((await store.sendSale({ operator_id: operatorId })).body.code).toBe(
      'product_unavailable',
    );
  });
});

describe('a repeated client_ref', () => {
  it('returns the first sale although the balance is now too low', async () => {
    const store = await createStore({ balance: '20.00' });
    const request = store.buildSaleRequest({ amount: '20.00' });
    const firstSale = await store.completeSale(request);
    expect((await store.sendSale(request)).body).toEqual(firstSale);
  });

  it('returns the first sale although its operator is now inactive', async () => {
    const store = await createStore();
    const request = store.buildSaleRequest({ operator_id: await insertOperator() });
    const firstSale = await store.completeSale(request);
    await database.query('update operators set active = false where id = $1', request.operator_id);
    expect((await store.sendSale(request)).body).toEqual(firstSale);
  });

  it('is a conflict with another amount', async () => {
    const store = await createStore();
    const request = store.buildSaleRequest();
    await store.sendSale(request);
    expect((await store.sendSale({ ...request, amount: '30.00' })).body.code).toBe(
      'client_ref_conflict',
    );
  });

  it('is a conflict from another store', async () => {
    const [store, otherStore] = await runInParallel(2, () => createStore());
    const request = store.buildSaleRequest();
    await store.sendSale(request);
    expect((await otherStore.sendSale(request)).body.code).toBe('client_ref_conflict');
  });
});

describe('50 parallel requests', () => {
  it('never overspend', async () => {
    const store = await createStore({ balance: '210.00' });
    const responses = await runInParallel(50, () => store.sendSale({ amount: '20.00' }));
    expect(countOutcomes(responses)).toEqual({ 201: 10, insufficient_balance: 40 });
    expect(await store.getBalance()).toBe('10.00');
  });

  it('with one client_ref make one debit and one gateway call', async () => {
    const store = await createStore({ balance: '100.00' });
    const request = store.buildSaleRequest({ amount: '20.00' });
    const responses = await runInParallel(50, () => store.sendSale(request));
    await store.waitForOutcome(responses[0].body);

    expect(countOutcomes(responses)).toEqual({ 201: 50 });
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await store.getBalance()).toBe('80.00');
    expect(gateway.getSubmissions(request.client_ref)).toHaveLength(1);
  });

  it("of many stores are not refused for one store's empty balance", async () => {
    const stores = await runInParallel(5, (index) =>
      createStore({ balance: index === 0 ? '0.00' : '500.00' }),
    );
    const responses = await runInParallel(50, (index) => stores[index % 5].sendSale());
    expect(countOutcomes(responses)).toEqual({ 201: 40, insufficient_balance: 10 });
  });

  it("of many stores do not wait for one store's lock", async () => {
    const [lockedStore, otherStore] = await runInParallel(2, () =>
      createStore({ balance: '5000.00' }),
    );
    const panel = new pg.Client(database.url);
    await panel.connect();
    await panel.query(`begin; select unlock_store('${lockedStore.terminalId}')`);

    const delayedResponse = lockedStore.sendSale();
    const responses = await runInParallel(49, () => otherStore.sendSale());
    await panel.end();
    expect(countOutcomes([...responses, await delayedResponse])).toEqual({ 201: 50 });
  });

  it('with a wrong PIN get five answers', async () => {
    const store = await createStore();
    const responses = await runInParallel(50, () => store.sendSale({ pin: WRONG_PIN }));
    expect(countOutcomes(responses)).toEqual({ wrong_pin: 5, locked: 45 });
  });
});
