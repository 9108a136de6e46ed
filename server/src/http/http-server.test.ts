import { afterAll, expect, it } from 'vitest';
import { runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';
import { RateLimits, STORE_REQUESTS_PER_MINUTE } from './rate-limits';

const METRICS_TOKEN = crypto.randomUUID();

const { api, createStore, database, logLines, sendScriptedSale, stop } = await startTestSystem({
  metricsToken: METRICS_TOKEN,
});
afterAll(stop);

it("logs no PIN, token or customer's number", async () => {
  const store = await createStore({ pin: '918274' });
  await store.completeSale({ target: '2229876543', pin: '918274' });
  await store.listSales({ search: '2229876543' });

  const log = logLines.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0 })).join();
  expect(log).toContain('"route":"/v1/transactions"');
  for (const secret of ['918274', '2229876543', store.token, store.deviceToken]) {
    expect(log).not.toContain(secret);
  }
});

it('refuses a body of more than 16 KB', async () => {
  const { status, headers } = await api.post('/v1/sessions', { terminal_id: 'A'.repeat(17_000) });
  expect(status).toBe(413);
  expect(headers.get('content-type')).toContain('application/problem+json');
});

it('names an invalid field without quoting its value', async () => {
  const { body } = await api.post('/v1/sessions', { terminal_id: 'ABC123', pin: 2580 });
  expect(body.detail).toBe('pin: must be string');
});

it('hides the metrics from a request without their token', async () => {
  expect((await api.get('/metrics')).status).toBe(404);
});

it('reports outcomes, the oldest pending sale and gateway latency', async () => {
  const store = await createStore();
  await store.waitForOutcome(await sendScriptedSale(store, { submit: 'REJECTED' }));
  const pendingSale = await sendScriptedSale(store, { submit: 'ACCEPTED' });
  await database.ageSale(pendingSale.id, '300 s');

  const { body } = await api.get('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` });
  expect(body).toContain('pos_sales_total{outcome="rejected"} 1');
  expect(body).toMatch(/^pos_oldest_pending_sale_age_seconds 3\d\d/m);
  expect(body).toContain('pos_gateway_call_duration_seconds_count{operation="submit",result="ok"}');
});

it("limits one store's requests and not another's", async () => {
  const rateLimits = new RateLimits();
  await runInParallel(STORE_REQUESTS_PER_MINUTE, () => rateLimits.countStoreRequest('busy'));
  await expect(rateLimits.countStoreRequest('busy')).rejects.toThrow('rate_limited');
  await expect(rateLimits.countStoreRequest('quiet')).resolves.toBeUndefined();
});
