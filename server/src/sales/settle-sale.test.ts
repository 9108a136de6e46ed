import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { runInParallel } from '../../test/parallel';
import { HANG } from '../../test/scripted-gateway';
import { sendCallback, startTestSystem } from '../../test/system';
import { RequestNotSentError } from '../gateway/gateway';

const { api, url, createStore, database, gateway, getMailTo, sendScriptedSale, stop } =
  await startTestSystem();
afterAll(stop);

async function createPendingSale() {
  const store = await createStore({ balance: '100.00' });
  return { store, sale: await sendScriptedSale(store, { submit: 'ACCEPTED' }) };
}

async function createTimedOutSale() {
  const { store, sale } = await createPendingSale();
  await database.ageSale(sale.id, '10 minutes');
  return { store, sale: await store.waitForOutcome(sale) };
}

function reportStatus(sale, status, signing) {
  return sendCallback(url, { client_ref: sale.client_ref, status }, signing);
}

function countRows(table, sale) {
  return database.queryValue(
    `select count(*)::int from ${table} where transaction_id = $1`,
    sale.id,
  );
}

async function waitForStatusRequest(sale) {
  await database.ageSale(sale.id, '0 s');
  await expect.poll(() => gateway.countStatusRequests(sale.client_ref)).toBeGreaterThan(0);
}

describe("the gateway's reply", () => {
  it('confirms the sale with the operator reference', async () => {
    const store = await createStore();
    expect(await store.completeSale()).toMatchObject({
      status: 'confirmed',
      provider_ref: 'OP-884120',
      confirmed_at: expect.any(String),
    });
  });

  it('refunds a rejected sale and gives the reason', async () => {
    const store = await createStore({ balance: '100.00' });
    const sale = await sendScriptedSale(store, {
      submit: { status: 'REJECTED', message: 'No\0such\nline' },
    });
    expect(await store.waitForOutcome(sale)).toMatchObject({
      status: 'failed',
      failure_reason: 'No such line',
    });
    expect(await store.getBalance()).toBe('100.00');
  });

  it.each([
    ['an error', () => Promise.reject(new Error('connection reset'))],
    ['UNKNOWN', 'UNKNOWN'],
    ['a rejection of another client_ref', { status: 'REJECTED', client_ref: randomUUID() }],
  ])('leaves the sale pending and submitted once after %s', async (_description, submit) => {
    const store = await createStore();
    const sale = await sendScriptedSale(store, { submit });
    await waitForStatusRequest(sale);
    expect((await store.getSale(sale)).status).toBe('pending');
    expect(gateway.getSubmissions(sale.client_ref)).toHaveLength(1);
  });
});

describe('a sale whose connection never opened', () => {
  const failToConnect = () => Promise.reject(new RequestNotSentError('connection refused'));

  it('is submitted again', async () => {
    const store = await createStore();
    const submit = vi.fn(() => 'CONFIRMED').mockImplementationOnce(failToConnect);
    const sale = await sendScriptedSale(store, { submit, status: 'UNKNOWN' });
    expect((await store.waitForOutcome(sale)).status).toBe('confirmed');
    expect(submit).toHaveBeenCalledTimes(2);
  });

  it('is not submitted again after its deadline', async () => {
    const store = await createStore();
    const sale = await sendScriptedSale(store, { submit: failToConnect });
    await database.ageSale(sale.id, '10 minutes');
    expect((await store.waitForOutcome(sale)).failure_code).toBe('timed_out');
    expect(gateway.getSubmissions(sale.client_ref)).toHaveLength(1);
  });
});

describe('a status check', () => {
  it('finds a confirmation whose callback was lost', async () => {
    const store = await createStore({ balance: '100.00' });
    const sale = await sendScriptedSale(store, { submit: 'ACCEPTED', status: 'CONFIRMED' });
    expect((await store.waitForOutcome(sale)).status).toBe('confirmed');
    expect(await store.getBalance()).toBe('80.00');
  });

  it('runs at once when the clerk requests it', async () => {
    const store = await createStore();
    const sale = await sendScriptedSale(store, { submit: 'ACCEPTED', status: 'CONFIRMED' });
    const { body } = await store.post(`/v1/transactions/${sale.id}/status-check`);
    expect(body.status).toBe('confirmed');
  });

  it('is repeated while an earlier one hangs', async () => {
    const store = await createStore();
    const status = vi.fn(() => 'CONFIRMED').mockImplementationOnce(HANG);
    const sale = await sendScriptedSale(store, { submit: 'ACCEPTED', status });
    expect((await store.waitForOutcome(sale)).status).toBe('confirmed');
  });

  it('recurs within 15 seconds for an old pending sale', async () => {
    const { sale } = await createPendingSale();
    await database.ageSale(sale.id, '9 minutes');
    await expect.poll(() => gateway.countStatusRequests(sale.client_ref)).toBe(1);
    const isDueSoon = await database.queryValue(
      `select next_check_at < now() + interval '15 s' from gateway_attempts where transaction_id = $1`,
      sale.id,
    );
    expect(isDueSoon).toBe(true);
  });
});

describe('at the deadline', () => {
  it('a sale without an answer fails and is refunded', async () => {
    const { store, sale } = await createTimedOutSale();
    expect(sale).toMatchObject({ status: 'failed', failure_code: 'timed_out' });
    expect(await store.getBalance()).toBe('100.00');
  });

  it('the gateway is asked once more', async () => {
    const store = await createStore();
    const sale = await sendScriptedSale(store, { submit: 'ACCEPTED', status: 'CONFIRMED' });
    await database.ageSale(sale.id, '10 minutes');
    expect((await store.waitForOutcome(sale)).status).toBe('confirmed');
  });
});

describe('a callback', () => {
  it('settles a pending sale', async () => {
    const { store, sale } = await createPendingSale();
    expect((await reportStatus(sale, 'CONFIRMED')).status).toBe(204);
    expect((await store.getSale(sale)).status).toBe('confirmed');
  });

  it('refunds once when it arrives 20 times in parallel', async () => {
    const { store, sale } = await createPendingSale();
    const responses = await runInParallel(20, () => reportStatus(sale, 'REJECTED'));
    expect(responses.every(({ status }) => status === 204)).toBe(true);
    expect(await store.getBalance()).toBe('100.00');
  });

  it('cannot reject a confirmed sale', async () => {
    const store = await createStore({ balance: '100.00' });
    await reportStatus(await store.completeSale(), 'REJECTED');
    expect(await store.getBalance()).toBe('80.00');
  });

  it.each([
    ['another secret', { secret: `whsec_${randomBytes(24).toString('base64')}` }],
    ['an old timestamp', { sentAt: new Date(Date.now() - 600_000) }],
  ])('is refused with %s', async (_description, signing) => {
    const { sale } = await createPendingSale();
    expect((await reportStatus(sale, 'REJECTED', signing)).body.code).toBe('invalid_signature');
  });

  it('is refused without a signature', async () => {
    const { body } = await api.post('/v1/gateway/callback', {
      client_ref: randomUUID(),
      status: 'REJECTED',
    });
    expect(body.code).toBe('invalid_signature');
  });
});

describe('a late confirmation', () => {
  it('is found by the status checks of a timed-out sale', async () => {
    const { sale } = await createTimedOutSale();
    gateway.setReplies(sale.target, { status: 'CONFIRMED' });
    await database.ageSale(sale.id, '23 hours');
    await expect.poll(() => countRows('admin_late_confirmations', sale)).toBe(1);
  });

  it('is no longer looked for after 24 hours', async () => {
    const { sale } = await createTimedOutSale();
    await database.ageSale(sale.id, '24 hours');
    await expect.poll(() => countRows('gateway_attempts', sale)).toBe(0);
  });

  it('is still looked for after 24 hours, until the gateway answers', async () => {
    const { sale } = await createTimedOutSale();
    const status = vi.fn(() => 'CONFIRMED').mockRejectedValueOnce(new Error('connection reset'));
    gateway.setReplies(sale.target, { status });
    await database.ageSale(sale.id, '24 hours');
    await expect.poll(() => status).toHaveBeenCalled();
    await database.ageSale(sale.id, '30 minutes');
    await expect.poll(() => countRows('admin_late_confirmations', sale)).toBe(1);
  });

  it('is recorded for a rejected sale too', async () => {
    const { sale } = await createPendingSale();
    await reportStatus(sale, 'REJECTED');
    await reportStatus(sale, 'CONFIRMED');
    expect(await countRows('admin_late_confirmations', sale)).toBe(1);
  });

  it('moves no money and leaves the sale failed', async () => {
    const { store, sale } = await createTimedOutSale();
    await reportStatus(sale, 'CONFIRMED');
    expect((await store.getSale(sale)).status).toBe('failed');
    expect(await store.getBalance()).toBe('100.00');
  });

  it('gives the store one notice however often it arrives', async () => {
    const { store, sale } = await createTimedOutSale();
    await runInParallel(5, () => reportStatus(sale, 'CONFIRMED'));
    const { body } = await store.get('/v1/notifications');
    expect(body.items).toMatchObject([{ title: 'A failed sale was delivered after all' }]);
  });

  it('is mailed to the administrator', async () => {
    const { sale } = await createTimedOutSale();
    await reportStatus(sale, 'CONFIRMED');
    const findMail = () =>
      getMailTo('admin@distributor.example').filter(({ text }) => text.includes(sale.id));
    await expect.poll(findMail).toHaveLength(1);
  });

  it('can be charged once', async () => {
    const { store, sale } = await createTimedOutSale();
    await reportStatus(sale, 'CONFIRMED');
    await database.query('select charge_late_sale($1)', sale.id);
    await expect(database.query('select charge_late_sale($1)', sale.id)).rejects.toMatchObject({
      code: 'PT409',
    });
    expect(await store.getBalance()).toBe('80.00');
  });

  it('cannot be charged while the balance does not cover it', async () => {
    const { store, sale } = await createTimedOutSale();
    await reportStatus(sale, 'CONFIRMED');
    await store.completeSale({ amount: '90.00' });
    await expect(database.query('select charge_late_sale($1)', sale.id)).rejects.toMatchObject({
      code: 'PT402',
    });
  });

  it('must exist before a failed sale can be charged', async () => {
    const { sale } = await createTimedOutSale();
    await expect(database.query('select charge_late_sale($1)', sale.id)).rejects.toMatchObject({
      code: 'PT404',
    });
  });
});
