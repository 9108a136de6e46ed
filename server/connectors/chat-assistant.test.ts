import { expect, it } from 'vitest';
import { runWithTimeout, TimeoutError } from '../src/async/timeout';
import { respondWithJson, startHttpServer } from '../test/loopback-servers';
import { createChatAssistant } from './chat-assistant';

const PROMPT = {
  question: '¿Y hoy?',
  language: 'es',
  history: [
    { role: 'user', text: 'Hola' },
    { role: 'assistant', text: 'Buen día' },
  ],
  helpText: '## Vender una recarga',
  today: {
    confirmedCount: 3,
    pendingCount: 0,
    failedCount: 1,
    cashTaken: '$70.00',
    commissionEarned: '$3.85',
  },
};

const buildCompletion = (content) => ({
  choices: [{ index: 0, message: { role: 'assistant', content } }],
});

async function startAssistant(respond) {
  const { url, requests } = await startHttpServer(respond);
  return { assistant: createChatAssistant(`${url}/v1`, 'small-model', 'key'), requests };
}

it("returns the first choice's text", async () => {
  const { assistant } = await startAssistant(respondWithJson(buildCompletion(' $70.00\n')));
  expect(await assistant.answerQuestion(PROMPT)).toBe('$70.00');
});

it('sends the totals, the help text and the chat, and no tools', async () => {
  const { assistant, requests } = await startAssistant(respondWithJson(buildCompletion('Bien')));
  await assistant.answerQuestion(PROMPT);
  expect(requests).toMatchObject([
    { url: '/v1/chat/completions', headers: { authorization: 'Bearer key' } },
  ]);
  expect(JSON.parse(requests[0].body)).toEqual({
    model: 'small-model',
    messages: [
      { role: 'system', content: expect.stringMatching(/Spanish.*\$70\.00.*Vender una recarga/s) },
      { role: 'user', content: 'Hola' },
      { role: 'assistant', content: 'Buen día' },
      { role: 'user', content: '¿Y hoy?' },
    ],
  });
});

it.each([
  [buildCompletion(''), 200],
  [buildCompletion(null), 200],
  [{ choices: [] }, 200],
  [{ error: { message: 'overloaded' } }, 429],
])('fails on %j with status %i', async (body, status) => {
  const { assistant } = await startAssistant(respondWithJson(body, status));
  await expect(assistant.answerQuestion(PROMPT)).rejects.toThrow(
    /invalid response|HTTP status 429/,
  );
});

it('times out when the endpoint does not respond', async () => {
  const { assistant } = await startAssistant(() => undefined);
  const answer = runWithTimeout(50, (signal) => assistant.answerQuestion(PROMPT, signal));
  await expect(answer).rejects.toBeInstanceOf(TimeoutError);
});
