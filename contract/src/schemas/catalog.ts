import * as v from 'valibot';
import { OPERATOR_KINDS } from '../sale-rules';
import { InputSchema, LocalDateSchema, MoneySchema, TimestampSchema, UuidSchema } from './fields';

export const PackageSchema = v.object({
  id: UuidSchema,
  code: v.string(),
  name: v.string(),
  description: v.string(),
  validity_days: v.number(),
  price: MoneySchema,
});
export type Package = v.InferOutput<typeof PackageSchema>;

export const OperatorSchema = v.object({
  id: UuidSchema,
  code: v.string(),
  name: v.string(),
  kind: v.picklist(OPERATOR_KINDS),
  min_amount: MoneySchema,
  max_amount: MoneySchema,
  preset_amounts: v.array(MoneySchema),
  commission_rate: v.pipe(v.string(), v.description('A decimal fraction, such as "0.055".')),
  supports_lookup: v.boolean(),
  packages: v.array(PackageSchema),
});
export type Operator = v.InferOutput<typeof OperatorSchema>;

export const CatalogSchema = v.object({ operators: v.array(OperatorSchema) });

export const OperatorBalanceSchema = v.object({ amount: MoneySchema, checked_at: TimestampSchema });

export const BillLookupRequestSchema = v.object({
  operator_id: UuidSchema,
  reference: InputSchema,
});

export const BillSchema = v.object({
  amount: v.pipe(MoneySchema, v.description('The amount due. "0.00" if nothing is due.')),
  holder: v.nullable(v.string()),
  due_date: v.nullable(LocalDateSchema),
});
export type Bill = v.InferOutput<typeof BillSchema>;
