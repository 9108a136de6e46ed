import { readFile } from 'node:fs/promises';
import { ASSISTANT_TIMEOUT_MS } from '@pos/contract/limits';
import { getLanguage } from '@pos/contract/locale';
import type { SaleStatus } from '@pos/contract/sale-rules';
import type { AssistantMessage, AssistantRequest } from '@pos/contract/schemas/assistant';
import type { Page, PageQuery } from '@pos/contract/schemas/fields';
import { v7 as generateUuidV7 } from 'uuid';
import type { Session } from '../accounts/sessions';
import { lockStore } from '../accounts/stores';
import { runWithTimeout } from '../async/timeout';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { fetchNewestPage } from '../database/pagination';
import { mapFailure, ProblemError } from '../http/problem';
import { getFormatters } from '../messages/formatters';
import { getSummary } from '../reports/summary';
import type { AssistantPrompt, DayTotals } from './assistant';

const HISTORY_MESSAGE_COUNT = 6;
const ANSWER_MAX_LENGTH = 4000;

export function listMessages(
  db: Database,
  storeId: string,
  pageQuery: PageQuery,
): Promise<Page<AssistantMessage>> {
  const messages = db
    .selectFrom('assistant_messages')
    .select(['id', 'role', 'text', 'created_at'])
    .where('store_id', '=', storeId);
  return fetchNewestPage(messages, 'assistant_messages', pageQuery);
}

/** Gets an answer and stores it with its question. A question without an answer is not stored. */
export async function askAssistant(
  { db, assistant }: Context,
  session: Session,
  request: AssistantRequest,
): Promise<{ question: AssistantMessage; answer: AssistantMessage }> {
  if (!assistant) throw new ProblemError('assistant_unavailable');
  const prompt = await buildPrompt(db, session, request);
  const call = runWithTimeout(ASSISTANT_TIMEOUT_MS, (signal) =>
    assistant.answerQuestion(prompt, signal),
  );
  const rawAnswer = await mapFailure('assistant_unavailable', call);
  const answer = rawAnswer.replaceAll('\0', '').slice(0, ANSWER_MAX_LENGTH);

  return db.transaction().execute(async (transaction) => {
    // The store's data may have been deleted during the wait for the answer.
    const store = await lockStore(transaction, session.store.id);
    if (store.status === 'disabled') throw new ProblemError('store_disabled');
    return {
      question: await insertMessage(transaction, store.id, 'user', request.text),
      answer: await insertMessage(transaction, store.id, 'assistant', answer),
    };
  });
}

async function buildPrompt(
  db: Database,
  session: Session,
  request: AssistantRequest,
): Promise<AssistantPrompt> {
  const language = request.language ?? getLanguage(session.catalog.deployment.locale);
  const recentMessages = await listMessages(db, session.store.id, { limit: HISTORY_MESSAGE_COUNT });
  return {
    question: request.text,
    language,
    history: recentMessages.items.toReversed(),
    helpText: await readFile(new URL(`../../help/${language}.md`, import.meta.url), 'utf8'),
    today: await getTodayTotals(db, session),
  };
}

async function getTodayTotals(db: Database, session: Session): Promise<DayTotals> {
  const { formatMoney, toLocalDate } = getFormatters(session.catalog.deployment);
  const today = toLocalDate(new Date());
  const summary = await getSummary(db, session, { from: today, to: today });
  const countSales = (status: SaleStatus) =>
    summary.by_status.find((totals) => totals.status === status)?.count ?? 0;
  return {
    confirmedCount: countSales('confirmed'),
    pendingCount: countSales('pending'),
    failedCount: countSales('failed'),
    cashTaken: formatMoney(summary.confirmed.amount),
    commissionEarned: formatMoney(summary.confirmed.commission),
  };
}

/** Both messages of an exchange have one `created_at`. Their version 7 IDs keep them in order. */
function insertMessage(
  db: Database,
  storeId: string,
  role: AssistantMessage['role'],
  text: string,
): Promise<AssistantMessage> {
  return db
    .insertInto('assistant_messages')
    .values({ id: generateUuidV7(), store_id: storeId, role, text })
    .returning(['id', 'role', 'text', 'created_at'])
    .executeTakeFirstOrThrow();
}
