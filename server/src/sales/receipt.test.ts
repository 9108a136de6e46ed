import { afterAll, expect, it } from 'vitest';
import { startTestSystem } from '../../test/system';
import { renderReceipt } from './receipt';

const { createStore, database, sendScriptedSale, stop } = await startTestSystem();
afterAll(stop);

it('holds every detail of the sale, in the local day and with the number masked', async () => {
  const store = await createStore({ name: 'Doña Inés <b>& Hijos' });
  const sale = await store.completeSale({ target: '2221234567' });
  await database.query(
    `update transactions set created_at = '2027-01-08T02:30Z' where id = $1`,
    sale.id,
  );

  const { rendered_text: text } = await store.getReceipt(sale);
  expect(text.split('\n')).toEqual([
    'Doña Inés <b>& Hijos',
    'Status: CONFIRMED',
    'Amount: $20.00',
    'Product: Top-up · Aura',
    'Phone: ******4567',
    expect.stringMatching(/^Date and time: Jan 7, 2027, 8:30\sPM$/),
    'Operator reference: OP-884120',
    `Terminal: ${store.terminalId}`,
    `Transaction ID: ${sale.id}`,
  ]);
});

it('is stored with the settlement', async () => {
  const store = await createStore();
  const sale = await store.completeSale();
  const [stored] = await database.query(
    'select number, rendered_text from receipts where transaction_id = $1',
    sale.id,
  );
  expect(await store.getReceipt(sale)).toMatchObject(stored);
  expect(stored.number).toMatch(/^\d{8}$/);
});

it('does not exist for a pending sale', async () => {
  const store = await createStore();
  const sale = await sendScriptedSale(store, { submit: 'ACCEPTED' });
  expect((await store.getReceipt(sale)).code).toBe('receipt_not_ready');
});

it('says NOT COMPLETED for a failed sale', async () => {
  const store = await createStore();
  const sale = await store.waitForOutcome(await sendScriptedSale(store, { submit: 'REJECTED' }));
  expect((await store.getReceipt(sale)).rendered_text).toContain('NOT COMPLETED');
});

it("masks the number inside the provider's reason", async () => {
  const store = await createStore();
  const submit = { status: 'REJECTED', message: '2227770001 is barred' };
  const sale = await store.waitForOutcome(
    await sendScriptedSale(store, { submit }, { target: '2227770001' }),
  );
  expect((await store.getReceipt(sale)).rendered_text).toContain('Reason: ******0001 is barred');
});

it('says REVERSED after a reversal', async () => {
  const store = await createStore();
  const sale = await store.completeSale();
  await database.query(`select reverse_transaction($1, 'Wrong number')`, sale.id);
  expect((await store.getReceipt(sale)).rendered_text).toContain('Status: REVERSED');
});

it("follows the deployment's language and number format", async () => {
  const store = await createStore();
  const sale = { ...(await store.completeSale()), amount: '10000.00' };
  const deployment = { locale: 'es-CO', currency: 'COP', time_zone: 'America/Bogota' };
  const receipt = renderReceipt(sale, { storeName: 'Tienda', terminalId: 'ABC123', deployment });
  expect(receipt.rendered_text).toMatch(
    /Estado: CONFIRMADA\nMonto: \$\s10\.000,00\nProducto: Recarga/,
  );
});
