import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { mapFailure } from '../http/problem';
import { createRouter } from '../http/router';
import { createSale } from './create-sale';
import { listDuplicateSales, listRegulars, listSales } from './history';
import { getReceipt, getSale } from './sale';
import { applyStatusReply } from './status-checks';

export function registerSaleRoutes(server: FastifyInstance, context: Context): void {
  const { db, settlementWatcher } = context;
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.createSale, ({ session, body }) => createSale(context, session, body));

  addRoute(ROUTES.getSale, async ({ session: { store }, params, query }) => {
    const sale = await getSale(db, store.id, params.id);
    if (sale.status !== 'pending' || !query.wait_seconds) return sale;
    await settlementWatcher.waitForSettlement(sale.id, query.wait_seconds * 1000);
    return getSale(db, store.id, sale.id);
  });

  addRoute(ROUTES.checkSaleStatus, async ({ session: { store }, params }) => {
    const sale = await getSale(db, store.id, params.id);
    if (sale.status !== 'pending') return sale;
    const call = context.gateway.getSaleStatus(sale.client_ref, 'inquiry');
    await applyStatusReply(context, sale.client_ref, await mapFailure('gateway_unavailable', call));
    return getSale(db, store.id, sale.id);
  });

  addRoute(ROUTES.getReceipt, ({ session, params }) => getReceipt(db, session, params.id));
  addRoute(ROUTES.listSales, ({ session, query }) => listSales(db, session, query));
  addRoute(ROUTES.listDuplicateSales, async ({ session, query }) => {
    const { items } = await listDuplicateSales(db, session, query);
    return { items };
  });

  addRoute(ROUTES.listRegulars, async ({ session: { store }, query }) => ({
    items: await listRegulars(db, store.id, query.type),
  }));
}
