import type { Money } from '@pos/contract/money';
import type { Period } from '@pos/contract/schemas/reports';
import { sql } from 'kysely';
import { formatLocalTime, getEndOfDay, getStartOfDay } from '../../src/database/time';
import { fetchBatches } from '../queries';
import type { AdminDatabase } from '../tables';

export const RESULT_KINDS = [
  'delivered_but_refunded',
  'charged_but_not_delivered',
  'different_amount',
  'unknown',
  'duplicate',
  'pending',
  'matched',
] as const;
export type ResultKind = (typeof RESULT_KINDS)[number];

/** A row of the file, one of our sales, or both. The missing side's columns are null. */
export interface Result {
  reference: string;
  line_number: number | null;
  file_status: string | null;
  file_amount: Money | null;
  sale_id: string | null;
  sale_status: string | null;
  sale_amount: Money | null;
  terminal_id: string | null;
  local_time: string | null;
}

export interface Total {
  kind: ResultKind;
  result_count: number;
  file_amount: Money;
  sale_amount: Money;
}

/**
 * Classifies `settlement_rows`, and the sales charged in `period` that it lacks, into the temporary
 * table `results`. PostgreSQL does the join and spills to disk, so this process holds neither side.
 */
export async function createResultsTable(
  transaction: AdminDatabase,
  period: Period | undefined,
  timeZone: string,
): Promise<void> {
  const isInPeriod = period
    ? sql`created_at >= ${getStartOfDay(period.from, timeZone)}
        and created_at < ${getEndOfDay(period.to, timeZone)}`
    : sql`false`;

  await sql`
    create temporary table results on commit drop as
    with sales as not materialized (
      select
        sale.id, sale.client_ref, sale.terminal_id, sale.created_at,
        round(sale.amount, 2) as amount,
        sale.status = 'confirmed' or late.charged_at is not null as is_charged,
        case
          when late.charged_at is not null then 'late, charged'
          when late.transaction_id is not null then 'late, not charged'
          else sale.status::text
        end as status
      from admin_transactions as sale
      left join admin_late_confirmations as late on late.transaction_id = sale.id
    ), file_rows as (
      -- Of the rows for one sale, a reversal overrides a delivery, and a delivery any other attempt.
      select *,
        row_number() over same_sale = 1 as is_decisive,
        status = 'delivered' and lag(status) over same_sale = 'delivered' as is_duplicate
      from settlement_rows
      window same_sale as (
        partition by coalesce(client_ref::text, reference)
        order by array_position('{reversed,delivered,pending,failed}', status), line_number
      )
    )
    select
      case
        when file.is_duplicate then 'duplicate'
        when sale.id is null then 'unknown'
        when 'pending' in (file.status, sale.status) then 'pending'
        when file.status = 'delivered' and not sale.is_charged then 'delivered_but_refunded'
        when file.status <> 'delivered' and sale.is_charged then 'charged_but_not_delivered'
        when file.amount <> sale.amount then 'different_amount'
        else 'matched'
      end as kind,
      coalesce(file.client_ref::text, file.reference) as reference,
      file.line_number, file.status as file_status, file.amount as file_amount,
      sale.id as sale_id, sale.status as sale_status, sale.amount as sale_amount,
      sale.terminal_id, sale.created_at
    from file_rows as file
    left join sales as sale using (client_ref)
    where file.is_decisive or file.is_duplicate
    union all
    select
      'charged_but_not_delivered', client_ref::text, null, null, null,
      id, status, amount, terminal_id, created_at
    from sales as sale
    where is_charged and ${isInPeriod}
      and not exists (select from settlement_rows where client_ref = sale.client_ref)
  `.execute(transaction);
}

/** One total for each of `RESULT_KINDS`, in that order. */
export async function getTotals(transaction: AdminDatabase): Promise<Total[]> {
  const { rows } = await sql<Total>`
    select kind, count(*)::int as result_count,
      coalesce(sum(file_amount), 0.00) as file_amount,
      coalesce(sum(sale_amount), 0.00) as sale_amount
    from results
    group by kind
  `.execute(transaction);
  const emptyTotal = { result_count: 0, file_amount: '0.00', sale_amount: '0.00' };
  return RESULT_KINDS.map(
    (kind) => rows.find((total) => total.kind === kind) ?? { kind, ...emptyTotal },
  );
}

export function fetchResults(
  transaction: AdminDatabase,
  kind: ResultKind,
  timeZone: string,
): AsyncIterable<Result[]> {
  return fetchBatches(
    transaction,
    sql<Result>`
      select reference, line_number, file_status, file_amount, sale_id, sale_status, sale_amount,
        terminal_id, ${formatLocalTime('created_at', timeZone)} as local_time
      from results
      where kind = ${kind}
      order by line_number, created_at
    `,
  );
}
