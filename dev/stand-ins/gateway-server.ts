import fastify, { type FastifyInstance } from 'fastify';
import type { Gateway, GatewaySale } from '../../server/src/gateway/gateway';

/** Serves a stand-in gateway over the HTTP protocol that `npm start` speaks. */
export function createGatewayServer(gateway: Gateway): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });
  const { signal } = new AbortController();

  server.post<{ Body: GatewaySale }>('/sales', ({ body }) => gateway.submitSale(body, signal));

  server.get<{ Params: { clientRef: string } }>('/sales/:clientRef', ({ params }) =>
    gateway.getSaleStatus(params.clientRef, signal),
  );

  server.get<{ Params: { code: string; reference: string } }>(
    '/operators/:code/bills/:reference',
    async ({ params }, reply) => {
      const bill = await gateway.lookUpBill(params.code, params.reference, signal);
      return bill ?? reply.code(404).send();
    },
  );

  server.get<{ Params: { code: string } }>('/operators/:code/balance', async ({ params }) => ({
    amount: await gateway.getOperatorBalance(params.code, signal),
  }));
  return server;
}
