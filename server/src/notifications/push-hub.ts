import type { WebSocket } from '@fastify/websocket';
import { PUSH_UNAUTHORIZED_CLOSE_CODE, type PushEvent } from '@pos/contract/push';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { hashToken } from '../accounts/credentials';
import { filterActiveSessions, type Session } from '../accounts/sessions';
import type { Database } from '../database/database';
import type { StoreEvent } from './store-events';

const MAX_SOCKETS_PER_STORE = 500;
const BODY_PREVIEW_LENGTH = 200;
export const TRY_AGAIN_CLOSE_CODE = 1013;

interface Subscriber {
  socket: WebSocket;
  tokenHash: string;
}

/** The phones connected to this process, and the delivery of store events to them. */
export class PushHub {
  readonly #db: Database;
  readonly #subscribersByStore = new Map<string, Set<Subscriber>>();
  /** The panel may insert thousands of notifications in one statement. */
  readonly #notificationLoader = new DataLoader(
    (ids: readonly string[]) => loadNotifications(this.#db, ids),
    { cache: false, maxBatchSize: 1000 },
  );

  constructor(db: Database) {
    this.#db = db;
  }

  addSubscriber(socket: WebSocket, { store, token }: Session): void {
    if (socket.readyState !== socket.OPEN) return;
    const subscribers = this.#subscribersByStore.get(store.id) ?? new Set();
    if (subscribers.size >= MAX_SOCKETS_PER_STORE) {
      socket.close(TRY_AGAIN_CLOSE_CODE);
      return;
    }

    const subscriber = { socket, tokenHash: hashToken(token).toString('hex') };
    this.#subscribersByStore.set(store.id, subscribers.add(subscriber));
    socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) this.#subscribersByStore.delete(store.id);
    });
    sendEvent([subscriber], { type: 'ready' });
  }

  broadcastEvent(event: PushEvent): void {
    sendEvent(this.#getSubscribers(null), event);
  }

  async handleStoreEvent(event: StoreEvent): Promise<void> {
    const subscribers = this.#getSubscribers(event.store_id);
    if (subscribers.length === 0) return;

    if (event.type === 'notification') {
      const notification = await this.#notificationLoader.load(event.notification_id);
      if (notification?.storeId === event.store_id) sendEvent(subscribers, notification.event);
    } else if (event.type === 'balance') {
      sendEvent(subscribers, { type: 'balance' });
    } else {
      await this.closeEndedSessions(event.store_id);
    }
  }

  /** Closes the sockets, of one store or of all, whose session no longer grants access. */
  async closeEndedSessions(storeId: string | null): Promise<void> {
    const subscribers = this.#getSubscribers(storeId);
    if (subscribers.length === 0) return;
    const tokenHashes = subscribers.map(({ tokenHash }) => tokenHash);
    const activeHashes = new Set(await filterActiveSessions(this.#db, tokenHashes));
    for (const { socket, tokenHash } of subscribers) {
      if (!activeHashes.has(tokenHash)) socket.close(PUSH_UNAUTHORIZED_CLOSE_CODE);
    }
  }

  #getSubscribers(storeId: string | null): Subscriber[] {
    if (storeId) return [...(this.#subscribersByStore.get(storeId) ?? [])];
    return [...this.#subscribersByStore.values()].flatMap((subscribers) => [...subscribers]);
  }
}

async function loadNotifications(db: Database, ids: readonly string[]) {
  const rows = await db
    .selectFrom('notifications')
    .select(['store_id', 'id as notification_id', 'kind', 'title'])
    .select(sql<string>`left(body, ${BODY_PREVIEW_LENGTH})`.as('body'))
    .where('id', 'in', ids)
    .execute();
  const notificationsById = new Map<string, { storeId: string | null; event: PushEvent }>();
  for (const { store_id: storeId, ...fields } of rows) {
    notificationsById.set(fields.notification_id, {
      storeId,
      event: { type: 'notification', ...fields },
    });
  }
  return ids.map((id) => notificationsById.get(id));
}

function sendEvent(subscribers: Subscriber[], event: PushEvent): void {
  const message = JSON.stringify(event);
  subscribers.forEach(({ socket }) => socket.send(message));
}
