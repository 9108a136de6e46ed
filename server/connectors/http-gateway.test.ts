import { expect, it } from 'vitest';
import { RequestNotSentError } from '../src/gateway/gateway';
import { respondWithJson, startHttpServer } from '../test/loopback-servers';
import { createHttpGateway } from './http-gateway';

const SALE = {
  client_ref: crypto.randomUUID(),
  operator_code: 'AURA',
  target: '2221234567',
  amount: '20.00',
};
const REPLY = {
  client_ref: SALE.client_ref,
  status: 'CONFIRMED',
  provider_ref: 'OP-1',
  message: null,
};

async function startGateway(respond) {
  const server = await startHttpServer(respond);
  return { ...server, gateway: createHttpGateway(`${server.url}/api/`, 'token') };
}

it('posts a sale under the base URL, with the token', async () => {
  const { gateway, requests } = await startGateway(respondWithJson(REPLY));
  expect(await gateway.submitSale(SALE)).toEqual(REPLY);
  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/api/sales',
      headers: { authorization: 'Bearer token' },
      body: JSON.stringify(SALE),
    },
  ]);
});

it('reads a status whose optional fields are absent', async () => {
  const { gateway, requests } = await startGateway(
    respondWithJson({ client_ref: SALE.client_ref, status: 'UNKNOWN' }),
  );
  expect((await gateway.getSaleStatus(SALE.client_ref)).status).toBe('UNKNOWN');
  expect(requests).toMatchObject([{ method: 'GET', url: `/api/sales/${SALE.client_ref}` }]);
});

it('keeps the status of a reply whose optional fields are malformed', async () => {
  const { gateway } = await startGateway(
    respondWithJson({ ...REPLY, provider_ref: 884120, message: {} }),
  );
  expect(await gateway.submitSale(SALE)).toEqual({ ...REPLY, provider_ref: '884120', message: '' });
});

it('reports a refused connection as not sent', async () => {
  const { gateway, close } = await startGateway(respondWithJson(REPLY));
  close();
  await expect(gateway.submitSale(SALE)).rejects.toBeInstanceOf(RequestNotSentError);
});

it.each([
  ['a reset after the request', (response) => response.destroy()],
  ['no response', () => undefined],
  ['a body that is not JSON', (response) => response.end('<html>')],
  ['an unknown status', respondWithJson({ ...REPLY, status: 'FAILED' })],
  ['a rejection with HTTP status 500', respondWithJson({ ...REPLY, status: 'REJECTED' }, 500)],
  ['a redirect', (response) => response.writeHead(307, { location: '/api/sales' }).end()],
  ['a body over 1 MB', respondWithJson({ ...REPLY, message: 'x'.repeat(2 ** 20) })],
])('sends once and reports an unknown outcome on %s', async (_description, respond) => {
  const { gateway, requests } = await startGateway(respond);
  const error = await gateway.submitSale(SALE, AbortSignal.timeout(2000)).catch((cause) => cause);
  expect(error).toBeInstanceOf(Error);
  expect(error).not.toBeInstanceOf(RequestNotSentError);
  expect(requests).toHaveLength(1);
});

it('looks up a bill with its reference escaped', async () => {
  const { gateway, requests } = await startGateway(
    respondWithJson({ amount: '85.4', due_date: '' }),
  );
  expect(await gateway.lookUpBill('LUZ', 'A/1?')).toEqual({
    amount: '85.40',
    holder: null,
    due_date: null,
  });
  expect(requests[0].url).toBe('/api/operators/LUZ/bills/A%2F1%3F');
});

it('returns null for an unknown bill', async () => {
  const { gateway } = await startGateway(respondWithJson({}, 404));
  expect(await gateway.lookUpBill('LUZ', '0012')).toBeNull();
});

it("reads an operator's balance", async () => {
  const { gateway } = await startGateway(respondWithJson({ amount: '1200' }));
  expect(await gateway.getOperatorBalance('AURA')).toBe('1200.00');
});
