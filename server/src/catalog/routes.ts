import { parseReference } from '@pos/contract/reference';
import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { mapFailure, ProblemError, requireValid } from '../http/problem';
import { createRouter } from '../http/router';

export function registerCatalogRoutes(server: FastifyInstance, context: Context): void {
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.getCatalog, ({ session }) => ({
    operators: [...session.catalog.operators.values()],
  }));

  addRoute(ROUTES.getOperatorBalance, async ({ session, params }) => {
    const operator = session.catalog.operators.get(params.id);
    if (!operator) throw new ProblemError('not_found');

    const call = context.gateway.call('inquiry', (gateway, signal) =>
      gateway.getOperatorBalance(operator.code, signal),
    );
    const amount = await mapFailure('gateway_unavailable', call);
    return { amount, checked_at: new Date().toISOString() };
  });

  addRoute(ROUTES.lookUpBill, async ({ session, body }) => {
    const biller = session.catalog.operators.get(body.operator_id);
    if (biller?.kind !== 'biller') throw new ProblemError('product_unavailable');
    if (!biller.supports_lookup) throw new ProblemError('lookup_not_supported');
    const reference = requireValid('reference', parseReference(body.reference));

    const call = context.gateway.call('inquiry', (gateway, signal) =>
      gateway.lookUpBill(biller.code, reference, signal),
    );
    const bill = await mapFailure('gateway_unavailable', call);
    if (!bill) throw new ProblemError('bill_not_found');
    return bill;
  });
}
