import { calculateCommission, parseAmount } from '@pos/contract/money';
import type { ProblemCode } from '@pos/contract/problems';
import { parseTarget } from '@pos/contract/sale-rules';
import type { Sale, SaleRequest } from '@pos/contract/schemas/sales';
import { v7 as generateUuidV7 } from 'uuid';
import { isSessionPin, requireSessionPin } from '../accounts/pin-attempts';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { ProblemError, requireValid } from '../http/problem';
import { findProduct, type Order } from './catalog-check';
import { insertSale } from './insert-sale';
import { getIssuer, selectSales } from './sale';
import { submitSale } from './submit-sale';

/** Send, status, receipt and balance. The balance bounds sales, so the rate limit need not. */
const REQUESTS_PER_SALE = 4;

/** Commits a pending sale and starts its submission. It returns without waiting for the gateway. */
export async function createSale(
  context: Context,
  session: Session,
  request: SaleRequest,
): Promise<Sale> {
  const order = parseOrder(request, session.catalog.deployment.locale);

  /** Counts the PIN attempt. A repeated `client_ref` then wins over any other refusal. */
  async function replayOrRefuse(refusal: ProblemCode): Promise<Sale> {
    await requireSessionPin(context, session, request.pin);
    const firstSale = await findFirstSale(context, session, order);
    if (!firstSale) throw new ProblemError(refusal);
    return firstSale;
  }

  if (!isSessionPin(context, session, request.pin)) return replayOrRefuse('wrong_pin');
  const product = findProduct(session.catalog, order);
  if (!product.ok) return replayOrRefuse(product.error);

  const { operator, package: soldPackage } = product.value;
  const codes = { operator_code: operator.code, package_code: soldPackage?.code ?? null };
  const newSale = {
    // Version 7 IDs grow with time, so inserts touch only the last page of each index on them.
    id: generateUuidV7(),
    store_id: session.store.id,
    operator_name: operator.name,
    package_name: soldPackage?.name ?? null,
    commission: calculateCommission(order.amount, operator.commission_rate),
    ...order,
  };
  const sale = await insertSale(context, session, newSale, codes);
  if (typeof sale === 'string') return replayOrRefuse(sale);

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

/** Finds the sale that already has the order's `client_ref`. It throws if that is a different sale. */
async function findFirstSale(
  { db }: Context,
  session: Session,
  order: Order,
): Promise<Sale | undefined> {
  const sale = await selectSales(db).where('client_ref', '=', order.client_ref).executeTakeFirst();
  if (!sale) return undefined;

  const fields = Object.keys(order) as (keyof Order)[];
  const isSameOrder = fields.every((field) => sale[field] === order[field]);
  if (sale.store_id !== session.store.id || !isSameOrder) {
    throw new ProblemError('client_ref_conflict');
  }
  return sale;
}
