import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { countOutcomes, runInParallel } from '../../test/parallel';
import { startTestSystem } from '../../test/system';

const { assistant, createStore, stop } = await startTestSystem();
afterAll(stop);
afterEach(() => vi.restoreAllMocks());

const askQuestion = (store, text, language) =>
  store.post('/v1/assistant/messages', { text, language });
const getChat = async (store) => (await store.get('/v1/assistant/messages')).body;

it.each([
  ['Top up 2221234567 with 20', 'en', /can't make a sale.*tap Top-up/s],
  ['Hazme una recarga al 2221234567', 'es', /No puedo hacer una venta.*toca Recarga/s],
  ['How do I print a receipt?', 'en', /share it as an image/],
  ['What do I do if a sale is pending?', 'en', /Do not sell it again/],
  ['How can I sell more?', 'en', /Put a sign/],
  ['¿Cómo puedo vender más?', 'es', /Pon un letrero/],
])('answers %j from the help text', async (question, language, expected) => {
  const { body } = await askQuestion(await createStore(), question, language);
  expect(body.answer.text).toMatch(expected);
});

it("answers with today's totals", async () => {
  const store = await createStore();
  await store.completeSale({ amount: '20.00' });
  const { body } = await askQuestion(store, 'How much did I sell today?');
  expect(body.answer.text).toContain('taken $20.00 and earned $1.10');
});

it('stores the chat for its own store only, newest first', async () => {
  const [store, otherStore] = await runInParallel(2, () => createStore());
  const { body } = await askQuestion(store, 'Hello');
  expect((await getChat(store)).items).toEqual([body.answer, body.question]);
  expect((await getChat(otherStore)).items).toEqual([]);
});

it.each([
  [1000, 201],
  [1001, 400],
])('responds to %i characters with %i', async (length, expected) => {
  expect((await askQuestion(await createStore(), 'a'.repeat(length))).status).toBe(expected);
});

it('answers 30 of 40 parallel questions', async () => {
  const store = await createStore();
  const responses = await runInParallel(40, () => askQuestion(store, 'Hello'));
  expect(countOutcomes(responses)).toEqual({ 201: 30, assistant_quota_reached: 10 });
});

it('gives the quota back when the assistant fails', async () => {
  const store = await createStore();
  vi.spyOn(assistant, 'answerQuestion').mockRejectedValue(new Error('model offline'));
  expect((await askQuestion(store, 'Hello')).body.code).toBe('assistant_unavailable');
  expect(await getChat(store)).toMatchObject({ items: [], remaining_today: 30 });
});
