import { parseTerminalId } from '@pos/contract/credentials';
import type { Account } from '@pos/contract/schemas/accounts';
import type { Selectable } from 'kysely';
import { getDeployment } from '../catalog/catalog';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { ProblemError, requireValid } from '../http/problem';
import { createStoreDisabledError } from './sessions';

export type Store = Selectable<Tables['stores']>;

/** Returns the store of a terminal ID as typed, unless it is unknown or disabled. */
export async function getAuthorizedStore(db: Database, terminalIdText: string): Promise<Store> {
  const store = await db
    .selectFrom('stores')
    .selectAll()
    .where('terminal_id', '=', requireValid('terminal_id', parseTerminalId(terminalIdText)))
    .executeTakeFirstOrThrow(() => new ProblemError('terminal_not_authorized'));
  if (store.status === 'disabled') throw createStoreDisabledError(await getDeployment(db));
  return store;
}

/** Locks the store until `transaction` ends, and returns its current row. */
export function lockStore(transaction: Database, storeId: string): Promise<Store> {
  return transaction
    .selectFrom('stores')
    .selectAll()
    .where('id', '=', storeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Replaces the PIN hash, which invalidates every session and device. Returns the updated row. */
export function setPinHash(db: Database, storeId: string, pinHash: string): Promise<Store> {
  return db
    .updateTable('stores')
    .set({ pin_hash: pinHash })
    .where('id', '=', storeId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function getAccount(db: Database, storeId: string): Promise<Account> {
  const store = await db
    .selectFrom('stores')
    .leftJoin('deletion_requests as request', (join) =>
      join.onRef('request.store_id', '=', 'stores.id').on('request.status', '=', 'open'),
    )
    .select(['stores.id', 'terminal_id', 'name', 'stores.status', 'low_balance_threshold'])
    .select('request.created_at as deletion_requested_at')
    .where('stores.id', '=', storeId)
    .executeTakeFirstOrThrow();
  return { store: { ...store, name: store.name ?? '' }, deployment: await getDeployment(db) };
}
