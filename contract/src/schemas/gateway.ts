import * as v from 'valibot';
import { UuidSchema } from './fields';

/** A gateway's statement about one sale, as the response to a call or as a callback. */
export const GatewayReplySchema = v.object({
  client_ref: UuidSchema,
  status: v.picklist(['ACCEPTED', 'CONFIRMED', 'REJECTED', 'UNKNOWN']),
  provider_ref: v.nullish(v.pipe(v.union([v.string(), v.number()]), v.transform(String))),
  message: v.nullish(v.string()),
});
export type GatewayReply = v.InferOutput<typeof GatewayReplySchema>;
