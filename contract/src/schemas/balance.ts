import * as v from 'valibot';
import { MoneySchema, PageQuerySchema, TimestampSchema } from './fields';
import { SaleSchema } from './sales';

export const BalanceSchema = v.object({
  amount: MoneySchema,
  currency: v.string(),
  updated_at: TimestampSchema,
});
export type Balance = v.InferOutput<typeof BalanceSchema>;

export const LEDGER_ENTRY_KINDS = [
  'credit',
  'correction',
  'sale',
  'refund',
  'reversal',
  'late_charge',
  'commission',
] as const;

export const StatementEntrySchema = v.object({
  id: v.string(),
  kind: v.picklist(LEDGER_ENTRY_KINDS),
  amount: v.pipe(MoneySchema, v.description('Negative if the entry lowered the balance.')),
  balance_after: MoneySchema,
  reference: v.nullable(v.string()),
  sale: v.nullable(v.pick(SaleSchema, ['id', 'type', 'operator_name', 'target'])),
  created_at: TimestampSchema,
});
export type StatementEntry = v.InferOutput<typeof StatementEntrySchema>;

export const StatementQuerySchema = v.object({
  ...PageQuerySchema.entries,
  cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,18}$/, 'must be a next_cursor value'))),
});
