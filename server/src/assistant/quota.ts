import type { LocalDate } from '@pos/contract/dates';
import { ASSISTANT_DAILY_QUOTA } from '@pos/contract/limits';
import { sql } from 'kysely';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/database';
import { ProblemError } from '../http/problem';
import { getFormatters } from '../messages/formatters';

export async function getRemainingQuota(db: Database, session: Session): Promise<number> {
  const usage = await db
    .selectFrom('assistant_usage')
    .select('message_count')
    .where((eb) => eb.and(getUsageKey(session)))
    .executeTakeFirst();
  return ASSISTANT_DAILY_QUOTA - (usage?.message_count ?? 0);
}

/** Takes one message from today's quota atomically, and gives it back if `operation` fails. */
export async function runWithQuota<Result>(
  db: Database,
  session: Session,
  operation: () => Promise<Result>,
): Promise<Result> {
  const usageKey = getUsageKey(session);
  await db
    .insertInto('assistant_usage')
    .values({ ...usageKey, message_count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['store_id', 'usage_date'])
        .doUpdateSet({ message_count: sql`assistant_usage.message_count + 1` })
        .where('assistant_usage.message_count', '<', ASSISTANT_DAILY_QUOTA),
    )
    .returning('message_count')
    .executeTakeFirstOrThrow(() => new ProblemError('assistant_quota_reached'));

  try {
    return await operation();
  } catch (error) {
    await db
      .updateTable('assistant_usage')
      .set({ message_count: sql`message_count - 1` })
      .where((eb) => eb.and(usageKey))
      .execute();
    throw error;
  }
}

function getUsageKey({ store, catalog }: Session): { store_id: string; usage_date: LocalDate } {
  return {
    store_id: store.id,
    usage_date: getFormatters(catalog.deployment).toLocalDate(new Date()),
  };
}
