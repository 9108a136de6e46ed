import { toJsonSchema, toJsonSchemaDefs, type ConversionConfig } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import { BACKGROUND_REQUEST_HEADER } from './headers';
import { ProblemSchema } from './problems';
import { PUSH_PATH, PushEventSchema } from './push';
import { ROUTES, type Route } from './routes';
import { AccountSchema, SessionGrantSchema } from './schemas/accounts';
import { AssistantMessageSchema } from './schemas/assistant';
import { NotificationSchema } from './schemas/notifications';
import { SaleSchema } from './schemas/sales';

const NAMED_SCHEMAS = {
  Account: AccountSchema,
  AssistantMessage: AssistantMessageSchema,
  Notification: NotificationSchema,
  Problem: ProblemSchema,
  PushEvent: PushEventSchema,
  SessionGrant: SessionGrantSchema,
  Transaction: SaleSchema,
};

const CONVERSION: ConversionConfig = {
  target: 'draft-2020-12',
  typeMode: 'input',
  // JSON Schema cannot express custom checks. The server still enforces them.
  errorMode: 'ignore',
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
};

const DESCRIPTION = [
  'Money is a string with two decimals. Lists run newest first.',
  `A request with the ${BACKGROUND_REQUEST_HEADER} header does not extend its session.`,
  `${PUSH_PATH} is a WebSocket: send {"token": …} once, then receive PushEvent messages.`,
].join(' ');

export function buildOpenApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [operationId, route] of Object.entries<Route>(ROUTES)) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method.toLowerCase()]: describeOperation(operationId, route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Point Sale Top Up', version: '1', description: DESCRIPTION },
    paths,
    components: {
      schemas: toJsonSchemaDefs(NAMED_SCHEMAS, CONVERSION),
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}

function describeOperation(operationId: string, route: Route) {
  return {
    operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: route.body && {
      required: true,
      content: { 'application/json': { schema: convertSchema(route.body) } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'An RFC 9457 problem',
        content: { 'application/problem+json': { schema: convertSchema(ProblemSchema) } },
      },
    },
  };
}

function describeSuccess({ response, status }: Route) {
  if (!response) return { 204: { description: 'Success' } };
  const content =
    response === 'text/csv'
      ? { 'text/csv': { schema: { type: 'string' } } }
      : { 'application/json': { schema: convertSchema(response) } };
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeParameters(location: 'path' | 'query', objectSchema?: v.GenericSchema) {
  if (!objectSchema) return [];
  const { properties = {}, required = [] } = convertSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function convertSchema(schema: v.GenericSchema) {
  const jsonSchema = toJsonSchema(schema, { ...CONVERSION, definitions: NAMED_SCHEMAS });
  delete jsonSchema.$schema;
  delete jsonSchema.$defs;
  return jsonSchema;
}
