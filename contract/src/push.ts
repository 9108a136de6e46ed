import * as v from 'valibot';
import { NOTIFICATION_KINDS } from './schemas/notifications';

export const PUSH_PATH = '/v1/push';

/** The server sends a heartbeat at this interval. A client that misses two reconnects. */
export const PUSH_HEARTBEAT_INTERVAL_MS = 25_000;

/** WebSocket close code: the session ended or the store is not active. */
export const PUSH_UNAUTHORIZED_CLOSE_CODE = 4401;

/** The client's first and only message. A token in the URL would reach proxy logs. */
export const PushSubscriptionSchema = v.object({ token: v.pipe(v.string(), v.maxLength(200)) });

export const PushEventSchema = v.variant('type', [
  /** Events may have been missed before this one, so the client refetches. */
  v.object({ type: v.literal('ready') }),
  v.object({ type: v.literal('heartbeat') }),
  /** The administrator changed the balance. Sales send no event. */
  v.object({ type: v.literal('balance') }),
  v.object({
    type: v.literal('notification'),
    notification_id: v.string(),
    kind: v.picklist(NOTIFICATION_KINDS),
    title: v.string(),
    /** The first 200 characters. */
    body: v.string(),
  }),
]);
export type PushEvent = v.InferOutput<typeof PushEventSchema>;
