import { ProblemSchema } from '@pos/contract/problems';
import { ROUTES } from '@pos/contract/routes';
import fc from 'fast-check';
import * as v from 'valibot';
import { afterAll, describe, expect, it } from 'vitest';
import { createApiClient, PIN } from '../../test/api-client';
import { sendCallback, startTestSystem } from '../../test/system';

const { api, url, createStore, database, stop } = await startTestSystem();
afterAll(stop);

const { body: document } = await api.get('/openapi.json');
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

const malformedText = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    '%',
    '\\',
    "'; --",
    '-1',
    '1e999',
    'NaN',
    '9'.repeat(30),
    'x'.repeat(5000),
  ),
  fc.constantFrom('0000-01-01', '1000-01-01', '9999-12-31', '2027-02-30', '9'.repeat(18)),
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.uuid(),
);
const malformedJson = fc.oneof(malformedText, fc.jsonValue({ maxDepth: 2 }), fc.constant('\ud800'));
const malformedBody = fc.constantFrom(
  '{',
  'null',
  '[]',
  '{"__proto__":{}}',
  `${'['.repeat(5000)}${']'.repeat(5000)}`,
  `"${'x'.repeat(20_000)}"`,
);

/** A valid value for each field name, so that generated requests get past validation too. */
async function getValidValues(store) {
  const sale = await store.completeSale();
  return {
    ...store.buildSaleRequest(),
    ...{ id: sale.id, cursor: sale.id, limit: '5', wait_seconds: '0', search: '222' },
    ...{ terminal_id: store.terminalId, device_token: store.deviceToken, code: '123456' },
    ...{ name: 'Store', contact_phone: '2221234567', current_pin: PIN, new_pin: PIN },
    ...{ from: '2027-01-01', to: '2027-01-31', status: 'failed', low_balance_threshold: '50' },
    ...{ reference: '0012345678', text: 'Hello', language: 'es', package_id: null },
  };
}

function generateRequests(operation, validValues) {
  const generateFields = (names, malformedValue) =>
    fc.record(
      Object.fromEntries(
        names.map((name) => [
          name,
          fc.oneof(
            { arbitrary: fc.constant(validValues[name]), weight: names.length },
            malformedValue,
          ),
        ]),
      ),
    );
  const getParameterNames = (location) =>
    operation.parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
  const bodyFields = operation.requestBody?.content['application/json'].schema.properties;

  return fc.record({
    params: generateFields(getParameterNames('path'), malformedText),
    query: generateFields(getParameterNames('query'), malformedText),
    body: bodyFields
      ? fc.oneof(
          { arbitrary: generateFields(Object.keys(bodyFields), malformedJson), weight: 9 },
          malformedBody,
        )
      : fc.constant(undefined),
  });
}

describe.each(operations)('$method $path', (operation) => {
  it('responds to generated requests as documented, and never with 5xx', async () => {
    const store = await createStore();
    const { response: successSchema } = ROUTES[operation.operationId];

    const property = fc.asyncProperty(
      generateRequests(operation, await getValidValues(store)),
      async (request) => {
        const path = operation.path.replace('{id}', encodeURIComponent(request.params.id));
        const { status, body } =
          operation.operationId === 'receiveGatewayCallback'
            ? await sendCallback(url, request.body)
            : await store.sendRequest(
                operation.method,
                `${path}?${new URLSearchParams(request.query)}`,
                request.body,
              );

        expect(status).toBeLessThan(500);
        const schema = status >= 400 ? ProblemSchema : successSchema;
        if (typeof schema === 'object') expect(body).toEqual(v.parse(schema, body));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe.each(operations.filter(({ security }) => security.length > 0))(
  'private $method $path',
  (operation) => {
    it.each([undefined, 'unknown'])('refuses the token %s', async (token) => {
      const { body } = await createApiClient(url, token).sendRequest(
        operation.method,
        operation.path,
      );
      expect(body.code).toBe('session_expired');
    });
  },
);

it('has only these public routes', () => {
  const publicPaths = operations
    .filter(({ security }) => security.length === 0)
    .map(({ path }) => path);
  expect(publicPaths).toEqual([
    '/health',
    '/v1/registrations',
    '/v1/sessions',
    '/v1/pin-resets',
    '/v1/gateway/callback',
  ]);
});

it('lets a pending store read only its account', async () => {
  const store = await createStore();
  await database.query(`select set_store_status($1, 'pending')`, store.terminalId);
  const readablePaths = [];
  for (const { path } of operations.filter(({ method }) => method === 'GET')) {
    if ((await store.get(path)).body.code !== 'store_pending') readablePaths.push(path);
  }
  expect(readablePaths).toEqual(['/health', '/v1/account']);
});
