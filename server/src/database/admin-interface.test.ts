import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { queryDatabase } from '../../../dev/local-database';
import { createAdminRole } from '../../test/admin-role';
import { createTestDatabase } from '../../test/database';
import { runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { createStore, database, sendScriptedSale, stop } = await startTestSystem();
const adminRole = await createAdminRole(database);
afterAll(async () => {
  await adminRole.drop();
  await stop();
});

const queryAsPanel = (text, ...values) => queryDatabase(adminRole.url, text, values);

async function callAsPanel(functionName, ...values) {
  const placeholders = values.map((_, index) => `$${index + 1}`).join();
  return (await queryAsPanel(`select ${functionName}(${placeholders}) as result`, ...values))[0]
    .result;
}

describe("the panel's role", () => {
  it('can read exactly the documented tables and views', async () => {
    const relations = await queryAsPanel(
      `select relname from pg_class where relnamespace = 'public'::regnamespace
       and relkind in ('r', 'v') and has_any_column_privilege(oid, 'select') order by 1`,
    );
    expect(relations.map(({ relname }) => relname)).toEqual([
      'admin_late_confirmations',
      'admin_ledger',
      'admin_open_deletion_requests',
      'admin_stores',
      'admin_transactions',
      'notifications',
      'operators',
      'packages',
      'settings',
    ]);
  });

  it('sees no column that holds a hash or a MAC', async () => {
    const columns = await queryAsPanel(
      `select from information_schema.columns where table_schema = 'public' and column_name ~ 'hash|mac'`,
    );
    expect(columns).toEqual([]);
  });

  it.each([
    `select lock_store('ANY123')`,
    'select clear_lockouts(gen_random_uuid())',
    'select grant_admin_access(current_user)',
    `update transactions set status = 'failed'`,
  ])('is denied: %s', async (statement) => {
    await expect(queryAsPanel(statement)).rejects.toMatchObject({ code: '42501' });
  });

  it('changes the catalog that stores see', async () => {
    const store = await createStore();
    await queryAsPanel(`update operators set preset_amounts = '{25,40.5}' where code = 'BRISA'`);
    const { operators } = (await store.get('/v1/catalog')).body;
    expect(operators.find(({ code }) => code === 'BRISA').preset_amounts).toEqual([
      '25.00',
      '40.50',
    ]);
  });
});

describe('authorize_terminal', () => {
  it.each([
    [null, null, 'active'],
    ['GIVEN001', 'owner@store.example', 'active'],
    ['GIVEN002', null, 'pending'],
  ])('with ID %s and e-mail %s makes the store %s', async (terminalId, email, status) => {
    const newId = await callAsPanel('authorize_terminal', terminalId, email);
    const stores = await queryAsPanel(
      'select status, balance from admin_stores where terminal_id = $1',
      newId,
    );
    expect(stores).toEqual([{ status, balance: '0.00' }]);
  });

  it('fails until the settings row exists', async () => {
    const emptyDatabase = await createTestDatabase({ hasCatalog: false });
    onTestFinished(emptyDatabase.drop);
    await expect(emptyDatabase.query('select authorize_terminal()')).rejects.toThrow(
      'no settings row',
    );
  });
});

describe.each([
  ['credit_balance', '125.50'],
  ['debit_balance', '74.50'],
])('%s', (functionName, expectedBalance) => {
  it('applies a reference once, also in parallel', async () => {
    const store = await createStore({ balance: '100.00' });
    const reference = randomUUID();
    await runInParallel(5, () => callAsPanel(functionName, store.terminalId, '25.5', reference));
    expect(await store.getBalance()).toBe(expectedBalance);
  });

  it('refuses a used reference with another amount', async () => {
    const store = await createStore();
    const reference = randomUUID();
    await callAsPanel(functionName, store.terminalId, 10, reference);
    await expect(callAsPanel(functionName, store.terminalId, 11, reference)).rejects.toMatchObject({
      code: 'PT409',
    });
  });

  it('refuses a used reference for another store', async () => {
    const [store, otherStore] = await runInParallel(2, () => createStore());
    const reference = randomUUID();
    await callAsPanel(functionName, store.terminalId, 10, reference);
    await expect(
      callAsPanel(functionName, otherStore.terminalId, 10, reference),
    ).rejects.toMatchObject({ code: 'PT409' });
  });

  it.each(['0', '-5', 'NaN', 'Infinity', '1.005', null])(
    'refuses the amount %s',
    async (amount) => {
      const store = await createStore();
      await expect(
        callAsPanel(functionName, store.terminalId, amount, randomUUID()),
      ).rejects.toThrow(/amount/);
    },
  );
});

describe('reverse_transaction', () => {
  it('refunds once', async () => {
    const store = await createStore({ balance: '100.00' });
    const sale = await store.completeSale();
    await callAsPanel('reverse_transaction', sale.id, 'Wrong number');
    await expect(callAsPanel('reverse_transaction', sale.id, 'Again')).rejects.toMatchObject({
      code: 'PT409',
    });
    expect(await store.getBalance()).toBe('100.00');
  });
});

describe('pay_commission', () => {
  it('pays the commission of confirmed sales once', async () => {
    const store = await createStore({ balance: '100.00' });
    await store.completeSale({ amount: '20.00' });
    await sendScriptedSale(store, { submit: 'ACCEPTED' }, { amount: '30.00' });
    await runInParallel(3, () => callAsPanel('pay_commission', store.terminalId));
    expect(await store.getBalance()).toBe('51.10');
  });

  it('deducts a paid and then reversed commission from the next payout', async () => {
    const store = await createStore({ balance: '100.00' });
    const sale = await store.completeSale({ amount: '20.00' });
    await callAsPanel('pay_commission', store.terminalId);
    await callAsPanel('reverse_transaction', sale.id, 'Wrong number');
    await store.completeSale({ amount: '100.00' });
    expect(await callAsPanel('pay_commission', store.terminalId)).toBe('4.40');
  });
});
