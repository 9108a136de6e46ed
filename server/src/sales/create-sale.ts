import { calculateCommission, parseAmount } from '@pos/contract/money';
import type { ProblemCode } from '@pos/contract/problems';
import { parseTarget } from '@pos/contract/sale-rules';
import type { Sale, SaleRequest } from '@pos/contract/schemas/sales';
import { v7 as generateUuidV7 } from 'uuid';
import {
  isSessionPin,
  requireAcceptedPin,
  requireSessionPin,
  type PinAttempt,
} from '../accounts/pin-attempts';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { hasSqlState, INSUFFICIENT_BALANCE_SQLSTATE } from '../database/errors';
import { ProblemError, requireValid } from '../http/problem';
import { findProduct, type Order, type Product } from './catalog-check';
import { getIssuer, SALE_COLUMNS } from './sale';
import { FIRST_CHECK_DELAY_MS } from './status-checks';
import { submitSale } from './submit-sale';

/** Send, status, receipt and balance. The balance bounds sales, so the rate limit need not. */
const REQUESTS_PER_SALE = 4;

/**
 * One commit holds the PIN attempt, the sale, its debit and the record of the gateway attempt. The
 * debit comes from the trigger `post_sale`, which fails if the balance does not cover it.
 */
const INSERT_SALE = {
  name: 'insert_sale',
  text: `
    with pin_attempt as (
      select outcome, attempts_left, retry_after_seconds from record_pin_attempt($1, $2, true)
    ), sale as (
      insert into transactions (
        store_id, id, client_ref, type, target, amount, commission,
        operator_id, operator_code, operator_name, package_id, package_code, package_name
      )
      select $1, $3, $4, $5, $6, $7::numeric, $8::numeric, $9, $10, $11, $12, $13, $14
      from pin_attempt where outcome = 'accepted'
      on conflict (client_ref) do nothing
      returning store_id, id, created_at
    ), gateway_attempt as (
      insert into gateway_attempts (store_id, transaction_id, next_check_at)
      select store_id, id, clock_timestamp() + interval '${FIRST_CHECK_DELAY_MS} ms' from sale
    )
    select pin_attempt.*, (select created_at from sale) from pin_attempt`,
};

/** Commits a pending sale and starts its submission. It returns without waiting for the gateway. */
export async function createSale(
  context: Context,
  session: Session,
  request: SaleRequest,
): Promise<Sale> {
  const order = parseOrder(request, session.catalog.deployment.locale);

  async function replayOrRefuse(refusal: ProblemCode): Promise<Sale> {
    await requireSessionPin(context, session, request.pin);
    const firstSale = await findFirstSale(context, session, order);
    if (!firstSale) throw new ProblemError(refusal);
    return firstSale;
  }

  if (!isSessionPin(context, session, request.pin)) return replayOrRefuse('wrong_pin');
  const product = findProduct(session.catalog, order);
  if (!product.ok) return replayOrRefuse(product.error);
  const sale = await insertSale(context, session, order, product.value);
  if (typeof sale === 'string') return replayOrRefuse(sale);

  const codes = {
    operator_code: product.value.operator.code,
    package_code: product.value.package?.code ?? null,
  };
  context.tasks.start('submit sale', () => submitSale(context, sale, codes, getIssuer(session)));
  await context.rateLimits.refundStoreRequests(session.store.id, REQUESTS_PER_SALE);
  return sale;
}

function parseOrder(request: SaleRequest, locale: string): Order {
  return {
    client_ref: request.client_ref,
    type: request.type,
    operator_id: request.operator_id,
    package_id: request.package_id ?? null,
    target: requireValid('target', parseTarget(request.type, request.target, locale)),
    amount: requireValid('amount', parseAmount(request.amount, locale)),
  };
}

async function insertSale(
  { statements }: Context,
  session: Session,
  order: Order,
  product: Product,
): Promise<Sale | 'insufficient_balance' | 'client_ref_conflict'> {
  // Version 7 IDs grow with time, so inserts touch only the last page of each index on them.
  const id = generateUuidV7();
  const commission = calculateCommission(order.amount, product.operator.commission_rate);

  let row: PinAttempt & { created_at: string | null };
  try {
    row = await statements.executeOne(INSERT_SALE, [
      session.store.id,
      session.deviceId,
      id,
      order.client_ref,
      order.type,
      order.target,
      order.amount,
      commission,
      product.operator.id,
      product.operator.code,
      product.operator.name,
      product.package?.id,
      product.package?.code,
      product.package?.name,
    ]);
  } catch (error) {
    if (hasSqlState(error, INSUFFICIENT_BALANCE_SQLSTATE)) return 'insufficient_balance';
    throw error;
  }
  requireAcceptedPin(row);
  if (!row.created_at) return 'client_ref_conflict';

  return {
    id,
    store_id: session.store.id,
    ...order,
    operator_name: product.operator.name,
    package_name: product.package?.name ?? null,
    commission,
    status: 'pending',
    provider_ref: null,
    failure_code: null,
    failure_reason: null,
    reversal_reason: null,
    created_at: row.created_at,
    confirmed_at: null,
  };
}

/** Finds the sale that already has the order's `client_ref`. It throws if that is a different sale. */
async function findFirstSale(
  { db }: Context,
  session: Session,
  order: Order,
): Promise<Sale | undefined> {
  const sale = await db
    .selectFrom('transactions')
    .select(SALE_COLUMNS)
    .where('client_ref', '=', order.client_ref)
    .executeTakeFirst();
  if (!sale) return undefined;

  const fields = Object.keys(order) as (keyof Order)[];
  const isSameOrder = fields.every((field) => sale[field] === order[field]);
  if (sale.store_id !== session.store.id || !isSameOrder) {
    throw new ProblemError('client_ref_conflict');
  }
  return sale;
}
