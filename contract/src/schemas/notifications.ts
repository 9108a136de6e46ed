import * as v from 'valibot';
import { createPageSchema, TimestampSchema, UuidSchema } from './fields';

export const NOTIFICATION_KINDS = ['notice', 'announcement'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NotificationSchema = v.object({
  id: UuidSchema,
  kind: v.picklist(NOTIFICATION_KINDS),
  title: v.string(),
  body: v.string(),
  created_at: TimestampSchema,
  read_at: v.nullable(TimestampSchema),
});
export type Notification = v.InferOutput<typeof NotificationSchema>;

export const NotificationPageSchema = v.object({
  ...createPageSchema(NotificationSchema).entries,
  unread_count: v.number(),
  latest_announcement: v.nullable(NotificationSchema),
});
