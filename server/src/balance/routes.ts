import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../context';
import { fetchPage } from '../database/pagination';
import { createRouter } from '../http/router';

export function registerBalanceRoutes(server: FastifyInstance, context: Context): void {
  const { db } = context;
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.getBalance, ({ session }) =>
    db
      .selectFrom('balances')
      .select(['amount', 'currency', 'updated_at'])
      .where('store_id', '=', session.store.id)
      .executeTakeFirstOrThrow(),
  );

  addRoute(ROUTES.listStatementEntries, ({ session, query: { cursor, limit } }) => {
    const entries = db
      .selectFrom('ledger_entries')
      .select(['id', 'kind', 'amount', 'balance_after', 'reference', 'created_at'])
      .select((eb) =>
        jsonObjectFrom(
          eb
            .selectFrom('transactions')
            .select(['transactions.id', 'type', 'operator_name', 'target'])
            .whereRef('transactions.id', '=', 'transaction_id'),
        ).as('sale'),
      )
      .where('store_id', '=', session.store.id)
      .orderBy('id', 'desc');
    return fetchPage(cursor ? entries.where('id', '<', cursor) : entries, limit);
  });
}
