import { once } from 'node:events';
import websocketPlugin, { type WebSocket } from '@fastify/websocket';
import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_PATH,
  PUSH_UNAUTHORIZED_CLOSE_CODE,
  PushSubscriptionSchema,
} from '@pos/contract/push';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { authenticateToken, requireActiveStore } from '../accounts/sessions';
import type { Context } from '../context';
import { getDatabaseTime } from '../database/time';
import { ProblemError } from '../http/problem';
import { PushHub, TRY_AGAIN_CLOSE_CODE } from './push-hub';
import { StoreEventListener } from './store-events';

const MAX_MESSAGE_BYTES = 1024;
const SUBSCRIPTION_TIMEOUT_MS = 5000;

const SubscriptionMessageSchema = v.pipe(v.string(), v.parseJson(), PushSubscriptionSchema);

/** Serves the WebSocket that relays the database's store events to signed-in phones. */
export async function registerPushChannel(
  server: FastifyInstance,
  context: Context,
  databaseUrl: string,
): Promise<void> {
  const { db, tasks } = context;
  const hub = new PushHub(db);
  const listener = new StoreEventListener(databaseUrl, {
    onEvent: (event) => tasks.start('push store event', () => hub.handleStoreEvent(event)),
    onConnect: () => hub.broadcastEvent({ type: 'ready' }),
  });
  await listener.ensureListening();

  tasks.repeat('listen for store events', 500, () => listener.ensureListening());
  tasks.repeat('send push heartbeat', PUSH_HEARTBEAT_INTERVAL_MS, () => {
    hub.broadcastEvent({ type: 'heartbeat' });
    return hub.closeEndedSessions(null);
  });
  server.addHook('preClose', () => listener.close());

  await server.register(websocketPlugin, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A closing handshake would wait for phones that have lost their signal.
    preClose(done) {
      this.websocketServer.clients.forEach((socket) => socket.terminate());
      this.websocketServer.close(done);
    },
  });
  server.get(PUSH_PATH, { websocket: true }, async (socket) => {
    try {
      await subscribeSocket(context, hub, socket);
    } catch (error) {
      const isRefused = error instanceof ProblemError && error.problem.code !== 'rate_limited';
      socket.close(isRefused ? PUSH_UNAUTHORIZED_CLOSE_CODE : TRY_AGAIN_CLOSE_CODE);
    }
  });
}

async function subscribeSocket(context: Context, hub: PushHub, socket: WebSocket): Promise<void> {
  const signal = AbortSignal.timeout(SUBSCRIPTION_TIMEOUT_MS);
  const [data] = (await once(socket, 'message', { signal })) as [Buffer];
  const subscription = v.safeParse(SubscriptionMessageSchema, data.toString());
  if (!subscription.success) throw new ProblemError('invalid_request');

  const session = await authenticateToken(context, subscription.output.token, {
    isActivity: false,
  });
  requireActiveStore(session);
  await context.rateLimits.countStoreRequest(session.store.id);
  await context.db
    .updateTable('devices')
    .set({ push_registered_at: getDatabaseTime() })
    .where('id', '=', session.deviceId)
    .execute();
  hub.addSubscriber(socket, session);
}
