import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { fetchNewestPage } from '../database/pagination';
import { ProblemError } from '../http/problem';
import { createRouter } from '../http/router';

export function registerNotificationRoutes(server: FastifyInstance, context: Context): void {
  const { db } = context;
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.listNotifications, async ({ session: { store }, query }) => {
    const visible = selectVisible(db, store.id);
    const notifications = visible.select(['id', 'kind', 'title', 'body', 'created_at', 'read_at']);
    const page = await fetchNewestPage(notifications, 'notifications', query);
    const latestAnnouncement = await notifications
      .where('kind', '=', 'announcement')
      .orderBy('created_at', 'desc')
      .limit(1)
      .executeTakeFirst();
    const unread = await visible
      .select(sql<number>`count(*)::int`.as('count'))
      .where('read_at', 'is', null)
      .executeTakeFirstOrThrow();
    return { ...page, unread_count: unread.count, latest_announcement: latestAnnouncement ?? null };
  });

  addRoute(ROUTES.markNotificationRead, async ({ session: { store }, params }) => {
    const notification = selectVisible(db, store.id).where('id', '=', params.id);
    await notification.select('id').executeTakeFirstOrThrow(() => new ProblemError('not_found'));
    await markRead(db, store.id, notification);
  });

  addRoute(ROUTES.markAllNotificationsRead, ({ session: { store } }) =>
    markRead(db, store.id, selectVisible(db, store.id)),
  );
}

/** The notifications addressed to the store or to all, each with this store's `read_at`. */
function selectVisible(db: Database, storeId: string) {
  return db
    .selectFrom('notifications')
    .leftJoin('notification_reads', (join) =>
      join.onRef('notification_id', '=', 'id').on('notification_reads.store_id', '=', storeId),
    )
    .where((eb) =>
      eb('notifications.store_id', '=', storeId).or('notifications.store_id', 'is', null),
    );
}

async function markRead(
  db: Database,
  storeId: string,
  notifications: ReturnType<typeof selectVisible>,
): Promise<void> {
  await db
    .insertInto('notification_reads')
    .columns(['store_id', 'notification_id'])
    .expression(
      notifications.select([sql.val(storeId).as('store_id'), 'id']).where('read_at', 'is', null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
