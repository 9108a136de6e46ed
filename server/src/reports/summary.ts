import { addDays, countDays } from '@pos/contract/dates';
import { subtractMoney } from '@pos/contract/money';
import { SALE_STATUSES, SALE_TYPES } from '@pos/contract/sale-rules';
import type { Period, Summary, Totals } from '@pos/contract/schemas/reports';
import { sql } from 'kysely';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/database';
import { getEndOfDay, getStartOfDay } from '../database/time';

/** The totals of one status, alone or for one of the other three keys. */
interface GroupRow extends Totals {
  status: string;
  type: string | null;
  operator_id: string | null;
  date: string | null;
  operator_name: string;
}

/** Totals the sales made in `period`. A sale belongs to the local day on which it was sent. */
export async function getSummary(db: Database, session: Session, period: Period): Promise<Summary> {
  const groups = await selectGroups(db, session, period);
  const statusGroups = groups.filter((group) => !group.type && !group.operator_id && !group.date);
  const confirmedGroups = groups.filter((group) => group.status === 'confirmed');
  const dayCount = countDays(period.from, period.to);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(period.from, index));
  const { earned, paid } = await db
    .selectFrom('commissions')
    .select(['earned', 'paid'])
    .where('store_id', '=', session.store.id)
    .executeTakeFirstOrThrow();

  return {
    ...period,
    confirmed: getTotals(statusGroups.find((group) => group.status === 'confirmed')),
    by_status: SALE_STATUSES.map((status) => ({
      status,
      ...getTotals(statusGroups.find((group) => group.status === status)),
    })),
    by_type: SALE_TYPES.map((type) => ({
      type,
      ...getTotals(confirmedGroups.find((group) => group.type === type)),
    })),
    by_operator: confirmedGroups.flatMap(({ operator_id, operator_name, ...group }) =>
      operator_id ? [{ operator_id, operator_name, ...getTotals(group) }] : [],
    ),
    by_day: dates.map((date) => ({
      date,
      ...getTotals(confirmedGroups.find((group) => group.date === date)),
    })),
    commission_to_date: { earned, paid, unpaid: subtractMoney(earned, paid) },
  };
}

async function selectGroups(db: Database, session: Session, period: Period): Promise<GroupRow[]> {
  const timeZone = session.catalog.deployment.time_zone;
  const { rows } = await sql<GroupRow>`
    select status, type, operator_id, date, max(operator_name) as operator_name,
      count(*)::int as count, sum(amount) as amount,
      coalesce(sum(commission) filter (where status = 'confirmed'), 0.00) as commission
    from transactions, lateral (select (created_at at time zone ${timeZone})::date as date) as local
    where store_id = ${session.store.id}
      and created_at >= ${getStartOfDay(period.from, timeZone)}
      and created_at < ${getEndOfDay(period.to, timeZone)}
    group by status, grouping sets ((), (type), (operator_id), (date))
    order by sum(amount) desc, operator_name
  `.execute(db);
  return rows;
}

function getTotals(group: Totals | undefined): Totals {
  const { count = 0, amount = '0.00', commission = '0.00' } = group ?? {};
  return { count, amount, commission };
}
