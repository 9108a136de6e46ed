import { randomUUID } from 'node:crypto';

export const PIN = '2580';
export const WRONG_PIN = '9731';

let targetCount = 0;

export function createUniqueTarget() {
  targetCount += 1;
  return String(2_225_500_000 + targetCount);
}

export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body: responseBody };
  }
  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
  };
}

export function buildRegistration(terminalId, overrides) {
  const defaults = { pin: PIN, name: 'Abarrotes La Esquina', contact_phone: '222 765 4321' };
  return { terminal_id: terminalId, ...defaults, ...overrides };
}

/** The API as one signed-in store uses it. `grant` is the response to a registration or sign-in. */
export function createStoreClient(baseUrl, grant, productIds) {
  const client = createApiClient(baseUrl, grant.token);

  const buildSaleRequest = (overrides) => ({
    client_ref: randomUUID(),
    type: 'topup',
    operator_id: productIds.AURA,
    target: createUniqueTarget(),
    amount: '20.00',
    pin: PIN,
    ...overrides,
  });
  const sendSale = (overrides) => client.post('/v1/transactions', buildSaleRequest(overrides));
  const waitForOutcome = async (sale) =>
    (await client.get(`/v1/transactions/${sale.id}?wait_seconds=25`)).body;

  return {
    ...client,
    id: grant.account.store.id,
    terminalId: grant.account.store.terminal_id,
    token: grant.token,
    deviceToken: grant.device_token,
    buildSaleRequest,
    sendSale,
    waitForOutcome,
    completeSale: async (overrides) => waitForOutcome((await sendSale(overrides)).body),
    getSale: async (sale) => (await client.get(`/v1/transactions/${sale.id}`)).body,
    getReceipt: async (sale) => (await client.get(`/v1/transactions/${sale.id}/receipt`)).body,
    getBalance: async () => (await client.get('/v1/balance')).body.amount,
    listSales: async (query) =>
      (await client.get(`/v1/transactions?${new URLSearchParams(query)}`)).body.items,
    connectTo: (otherUrl) => createStoreClient(otherUrl, grant, productIds),
  };
}

export async function registerTestStore(
  baseUrl,
  database,
  { balance, email, ...registration } = {},
) {
  const terminalId = await database.authorizeTerminal({ balance });
  const request = buildRegistration(terminalId, registration);
  const { body: grant } = await createApiClient(baseUrl).post('/v1/registrations', request);
  if (email) await database.query('select set_store_email($1, $2)', terminalId, email);
  return createStoreClient(baseUrl, grant, database.productIds);
}
