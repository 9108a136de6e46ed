import * as v from 'valibot';
import type { Assistant, AssistantPrompt } from '../src/assistant/assistant';
import { createJsonClient } from './json-client';

const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };

const CompletionSchema = v.object({
  choices: v.looseTuple([
    v.object({ message: v.object({ content: v.pipe(v.string(), v.trim(), v.nonEmpty()) }) }),
  ]),
});

/** An assistant on an OpenAI-compatible chat completions endpoint. */
export function createChatAssistant(baseUrl: string, model: string, apiKey?: string): Assistant {
  const requestJson = createJsonClient(baseUrl, apiKey);
  return {
    async answerQuestion(prompt, signal) {
      const messages = [
        { role: 'system', content: buildInstructions(prompt) },
        ...prompt.history.map(({ role, text }) => ({ role, content: text })),
        { role: 'user', content: prompt.question },
      ];
      const { choices } = await requestJson({
        path: '/chat/completions',
        body: { model, messages },
        responseSchema: CompletionSchema,
        signal,
      });
      return choices[0].message.content;
    },
  };
}

function buildInstructions({ language, today, helpText }: AssistantPrompt): string {
  return `You help a grocery store's clerk use Point Sale Top Up, an app that sells mobile top-ups, packages and bill payments.
Answer in ${LANGUAGE_NAMES[language]}, in plain text without Markdown, in at most 100 words.
Use only the totals and the guide below. If they do not hold the answer, say so and suggest Support.
You cannot start, change or cancel a sale. When asked to, say so and explain the steps. Never ask for a PIN or a code.

This store's totals for today:
- Confirmed sales: ${today.confirmedCount}
- Cash taken: ${today.cashTaken}
- Commission earned: ${today.commissionEarned}
- Pending sales: ${today.pendingCount}
- Failed sales: ${today.failedCount}

${helpText}`;
}
