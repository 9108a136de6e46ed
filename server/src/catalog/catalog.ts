import { toMoney } from '@pos/contract/money';
import type { Deployment } from '@pos/contract/schemas/accounts';
import type { Operator } from '@pos/contract/schemas/catalog';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export interface Catalog {
  deployment: Deployment;
  /** The active operators by ID, in name order, each with its active packages. */
  operators: Map<string, Operator>;
}

/** Holds the catalog in memory. Every request brings the current version, so it is never stale. */
export class CatalogCache {
  readonly #db: Database;
  #entry: { version: number; catalog: Promise<Catalog> } | undefined;

  constructor(db: Database) {
    this.#db = db;
  }

  getCatalog(version: number): Promise<Catalog> {
    if (this.#entry?.version !== version) {
      const catalog = this.#db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(loadCatalog);
      catalog.catch(() => (this.#entry = undefined));
      this.#entry = { version, catalog };
    }
    return this.#entry.catalog;
  }
}

export function getDeployment(db: Database): Promise<Deployment> {
  return db
    .selectFrom('settings')
    .select(['locale', 'currency', 'time_zone', 'support_url', 'deposit_instructions'])
    .executeTakeFirstOrThrow();
}

async function loadCatalog(db: Database): Promise<Catalog> {
  const operatorRows = await db
    .selectFrom('operators')
    .select(['id', 'code', 'name', 'kind', 'commission_rate', 'supports_lookup'])
    // pg would parse an array of numerics as floats.
    .select([
      'min_amount',
      'max_amount',
      sql<string[]>`preset_amounts::text[]`.as('preset_amounts'),
    ])
    .where('active', '=', true)
    .orderBy('name')
    .execute();
  const packageRows = await db
    .selectFrom('packages')
    .select(['id', 'operator_id', 'code', 'name', 'description', 'validity_days', 'price'])
    .where('active', '=', true)
    .orderBy('price')
    .orderBy('name')
    .execute();

  const operators = new Map<string, Operator>();
  for (const row of operatorRows) {
    operators.set(row.id, {
      ...row,
      min_amount: toMoney(row.min_amount),
      max_amount: toMoney(row.max_amount),
      preset_amounts: [...new Set(row.preset_amounts.map(toMoney))],
      packages: [],
    });
  }
  for (const { operator_id: operatorId, ...row } of packageRows) {
    operators.get(operatorId)?.packages.push({ ...row, price: toMoney(row.price) });
  }
  return { deployment: await getDeployment(db), operators };
}
