import * as v from 'valibot';
import { UuidSchema } from './fields';

/** A malformed optional field is dropped, so that it cannot hide the status beside it. */
const ProviderTextSchema = v.nullish(
  v.fallback(
    v.pipe(v.union([v.string(), v.pipe(v.number(), v.safeInteger())]), v.transform(String)),
    '',
  ),
);

/** A gateway's statement about one sale, as the response to a call or as a callback. */
export const GatewayReplySchema = v.object({
  client_ref: UuidSchema,
  status: v.picklist(['ACCEPTED', 'CONFIRMED', 'REJECTED', 'UNKNOWN']),
  provider_ref: ProviderTextSchema,
  message: ProviderTextSchema,
});
export type GatewayReply = v.InferOutput<typeof GatewayReplySchema>;
