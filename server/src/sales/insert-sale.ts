import type { Sale } from '@pos/contract/schemas/sales';
import { requireAcceptedPin, type PinAttempt } from '../accounts/pin-attempts';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { defineBatch } from '../database/batching';
import { hasSqlState, INSUFFICIENT_BALANCE_SQLSTATE } from '../database/errors';
import type { ProductCodes } from './sale';
import { FIRST_CHECK_DELAY_MS } from './status-checks';

const PENDING_STATE = {
  status: 'pending',
  provider_ref: null,
  failure_code: null,
  failure_reason: null,
  reversal_reason: null,
  late_status: null,
  confirmed_at: null,
} as const;

const INSERTED_COLUMNS = `id, store_id, client_ref, type, target, amount, commission,
  operator_id, operator_code, operator_name, package_id, package_code, package_name`;

/**
 * One commit holds the PIN attempt, the sale, its debit and the record of the gateway attempt. The
 * debit comes from the trigger `post_sale`, which fails if the balance does not cover it.
 */
const INSERT_SALE = {
  name: 'insert_sale',
  text: `
    with ${defineBatch(`
      device_id uuid, id uuid, store_id uuid, client_ref uuid, type sale_type, target text,
      amount numeric, commission numeric, operator_id uuid, operator_code text, operator_name text,
      package_id uuid, package_code text, package_name text`)},
    pin_attempts as (
      select * from (select * from batch order by store_id) as in_lock_order,
        record_pin_attempt(store_id, device_id, true)
    ), sales as (
      insert into transactions (${INSERTED_COLUMNS})
      select ${INSERTED_COLUMNS} from pin_attempts where outcome = 'accepted'
      on conflict (client_ref) do nothing
      returning store_id, id, created_at
    ), attempts as (
      insert into gateway_attempts (store_id, transaction_id, next_check_at)
      select store_id, id, clock_timestamp() + interval '${FIRST_CHECK_DELAY_MS} ms' from sales
    )
    select batch_index, outcome, attempts_left, retry_after_seconds, created_at
    from pin_attempts left join sales using (id)`,
};

/** Inserts a sale whose PIN the caller has verified, or returns the reason that it could not. */
export async function insertSale(
  { statements }: Context,
  session: Session,
  newSale: Omit<Sale, keyof typeof PENDING_STATE | 'created_at'>,
  codes: ProductCodes,
): Promise<Sale | 'insufficient_balance' | 'client_ref_conflict'> {
  const input = { device_id: session.deviceId, ...codes, ...newSale };
  try {
    const row = await statements.executeBatched<PinAttempt & { created_at: string | null }>(
      INSERT_SALE,
      input,
    );
    if (row) requireAcceptedPin(row);
    if (!row?.created_at) return 'client_ref_conflict';
    return { created_at: row.created_at, ...newSale, ...PENDING_STATE };
  } catch (error) {
    if (hasSqlState(error, INSUFFICIENT_BALANCE_SQLSTATE)) return 'insufficient_balance';
    throw error;
  }
}
