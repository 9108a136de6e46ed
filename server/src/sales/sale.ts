import { SaleSchema, type Receipt, type Sale } from '@pos/contract/schemas/sales';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { ProblemError } from '../http/problem';
import { renderReceipt, type ReceiptIssuer } from './receipt';

const STORED_COLUMNS = v.keyof(v.omit(SaleSchema, ['late_status'])).options;
const LATE_STATUS = 'case when failed_at is not null then get_late_status(transactions.id) end';

export interface ProductCodes {
  operator_code: string;
  package_code: string | null;
}

interface SaleWithStoreRow extends Sale, ProductCodes {
  store_name: string | null;
  terminal_id: string;
  catalog_version: number;
}

const FIND_SALE_WITH_STORE = {
  name: 'find_sale_with_store',
  text: `
    select ${STORED_COLUMNS.map((column) => `transactions.${column}`).join(', ')},
      ${LATE_STATUS} as late_status,
      operator_code, package_code, stores.name as store_name, terminal_id,
      (select version from catalog_version where is_singleton) as catalog_version
    from transactions join stores on stores.id = store_id
    where client_ref = $1`,
};

export function selectSales(db: Database) {
  return db
    .selectFrom('transactions')
    .select(STORED_COLUMNS)
    .select(sql.raw<Sale['late_status']>(LATE_STATUS).as('late_status'));
}

/** The start of every query for sales on behalf of a store. */
export function selectStoreSales(db: Database, storeId: string) {
  return selectSales(db).where('store_id', '=', storeId);
}

export function getSale(db: Database, storeId: string, saleId: string): Promise<Sale> {
  return selectStoreSales(db, storeId)
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow(() => new ProblemError('not_found'));
}

export async function getReceipt(db: Database, session: Session, saleId: string): Promise<Receipt> {
  const sale = await getSale(db, session.store.id, saleId);
  if (sale.status === 'pending') throw new ProblemError('receipt_not_ready');
  const { number, storeName } = await db
    .selectFrom('receipts')
    .select(['number', 'store_name as storeName'])
    .where('transaction_id', '=', saleId)
    .executeTakeFirstOrThrow();
  // The stored text is the receipt as first issued. Rendering it again shows a later reversal.
  return { number, ...renderReceipt(sale, { ...getIssuer(session), storeName }) };
}

export function getIssuer({ store, catalog }: Session): ReceiptIssuer {
  return { storeName: store.name, terminalId: store.terminal_id, deployment: catalog.deployment };
}

/** Loads a sale of any store, with all that submitting or settling it needs outside a session. */
export async function getSaleByClientRef(
  { statements, catalogCache }: Context,
  clientRef: string,
): Promise<{ sale: Sale; codes: ProductCodes; issuer: ReceiptIssuer }> {
  const [row] = await statements.execute<SaleWithStoreRow>(FIND_SALE_WITH_STORE, [clientRef]);
  if (!row) throw new ProblemError('not_found', { detail: `no sale has client_ref ${clientRef}` });

  const { operator_code, package_code, store_name, terminal_id, catalog_version, ...sale } = row;
  const { deployment } = await catalogCache.getCatalog(catalog_version);
  return {
    sale,
    codes: { operator_code, package_code },
    // A store has no name once its data is deleted.
    issuer: { storeName: store_name ?? terminal_id, terminalId: terminal_id, deployment },
  };
}
