import * as v from 'valibot';
import { MAX_WAIT_SECONDS } from '../limits';
import { FAILURE_CODES, SALE_STATUSES, SALE_TYPES } from '../sale-rules';
import {
  createIntegerParameterSchema,
  InputSchema,
  LocalDateSchema,
  MoneySchema,
  PageQuerySchema,
  PinSchema,
  TimestampSchema,
  UuidSchema,
} from './fields';

/** A sale. The API paths and the database call it a transaction. */
export const SaleSchema = v.object({
  id: UuidSchema,
  store_id: UuidSchema,
  client_ref: UuidSchema,
  type: v.picklist(SALE_TYPES),
  operator_id: UuidSchema,
  operator_name: v.string(),
  package_id: v.nullable(UuidSchema),
  package_name: v.nullable(v.string()),
  target: v.string(),
  amount: MoneySchema,
  commission: MoneySchema,
  status: v.picklist(SALE_STATUSES),
  provider_ref: v.nullable(v.string()),
  failure_code: v.nullable(v.picklist(FAILURE_CODES)),
  failure_reason: v.nullable(v.string()),
  reversal_reason: v.nullable(v.string()),
  late_status: v.pipe(
    v.nullable(v.picklist(['uncharged', 'charged'])),
    v.description('Set if the gateway confirmed the sale after it had failed.'),
  ),
  created_at: TimestampSchema,
  confirmed_at: v.nullable(TimestampSchema),
});
export type Sale = v.InferOutput<typeof SaleSchema>;

export const SaleListSchema = v.object({ items: v.array(SaleSchema) });

export const SaleRequestSchema = v.object({
  client_ref: UuidSchema,
  type: v.picklist(SALE_TYPES),
  operator_id: UuidSchema,
  package_id: v.nullish(UuidSchema),
  target: InputSchema,
  amount: InputSchema,
  pin: PinSchema,
});
export type SaleRequest = v.InferOutput<typeof SaleRequestSchema>;

export const SaleQuerySchema = v.object({
  wait_seconds: v.optional(createIntegerParameterSchema(0, MAX_WAIT_SECONDS)),
});

export const HistoryQuerySchema = v.object({
  from: v.optional(LocalDateSchema),
  to: v.optional(LocalDateSchema),
  type: v.optional(v.picklist(SALE_TYPES)),
  status: v.optional(v.picklist(SALE_STATUSES)),
  search: v.optional(InputSchema),
  client_ref: v.optional(UuidSchema),
  ...PageQuerySchema.entries,
});
export type HistoryQuery = v.InferOutput<typeof HistoryQuerySchema>;

export const DuplicateQuerySchema = v.pick(SaleRequestSchema, ['type', 'target', 'amount']);
export type DuplicateQuery = v.InferOutput<typeof DuplicateQuerySchema>;

export const ReceiptSchema = v.object({
  number: v.string(),
  rendered_text: v.string(),
  store_name: v.string(),
  status: v.picklist(SALE_STATUSES),
  status_label: v.pipe(v.string(), v.description('Such as "NOT COMPLETED".')),
  formatted_amount: v.string(),
  lines: v.pipe(
    v.array(v.object({ label: v.string(), value: v.string() })),
    v.description('The rest of rendered_text: all but the store name, status and amount.'),
  ),
});
export type Receipt = v.InferOutput<typeof ReceiptSchema>;
