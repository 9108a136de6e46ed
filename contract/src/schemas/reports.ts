import * as v from 'valibot';
import { countDays } from '../dates';
import { MAX_REPORT_DAYS } from '../limits';
import { SALE_STATUSES, SALE_TYPES } from '../sale-rules';
import { LocalDateSchema, MoneySchema, UuidSchema } from './fields';

export const PeriodSchema = v.pipe(
  v.object({ from: LocalDateSchema, to: LocalDateSchema }),
  v.check(({ from, to }) => from <= to, 'from must not be after to'),
  v.check(
    ({ from, to }) => countDays(from, to) <= MAX_REPORT_DAYS,
    `from and to must span at most ${MAX_REPORT_DAYS} days`,
  ),
);
export type Period = v.InferOutput<typeof PeriodSchema>;

const TotalsSchema = v.object({ count: v.number(), amount: MoneySchema, commission: MoneySchema });
export type Totals = v.InferOutput<typeof TotalsSchema>;

export const SummarySchema = v.object({
  from: LocalDateSchema,
  to: LocalDateSchema,
  confirmed: v.pipe(TotalsSchema, v.description('Cash taken and commission earned.')),
  by_status: v.array(v.object({ status: v.picklist(SALE_STATUSES), ...TotalsSchema.entries })),
  by_type: v.pipe(
    v.array(v.object({ type: v.picklist(SALE_TYPES), ...TotalsSchema.entries })),
    v.description('Confirmed sales.'),
  ),
  by_operator: v.pipe(
    v.array(
      v.object({ operator_id: UuidSchema, operator_name: v.string(), ...TotalsSchema.entries }),
    ),
    v.description('Confirmed sales, largest amount first.'),
  ),
  by_day: v.pipe(
    v.array(v.object({ date: LocalDateSchema, ...TotalsSchema.entries })),
    v.description('Confirmed sales of every day in the period, oldest first.'),
  ),
  commission_to_date: v.pipe(
    v.object({ earned: MoneySchema, paid: MoneySchema, unpaid: MoneySchema }),
    v.description('Over all time. unpaid is negative after the reversal of a paid commission.'),
  ),
});
export type Summary = v.InferOutput<typeof SummarySchema>;
