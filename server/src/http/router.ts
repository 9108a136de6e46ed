import type { Readable } from 'node:stream';
import { BACKGROUND_REQUEST_HEADER } from '@pos/contract/headers';
import type { Route } from '@pos/contract/routes';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { authenticateToken, requireActiveStore, type Session } from '../accounts/sessions';
import type { Context } from '../context';
import { ProblemError } from './problem';

type ParsedPart<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : undefined;

interface RouteInput<Definition extends Route> {
  params: ParsedPart<Definition['params']>;
  query: ParsedPart<Definition['query']>;
  body: ParsedPart<Definition['body']>;
  session: Definition['access'] extends 'public' ? null : Session;
  request: FastifyRequest;
}

type RouteOutput<Response> = Response extends v.GenericSchema
  ? v.InferOutput<Response>
  : Response extends 'text/csv'
    ? Readable
    : unknown;

type RouteHandler<Definition extends Route> = (
  input: RouteInput<Definition>,
) => RouteOutput<Definition['response']> | Promise<RouteOutput<Definition['response']>>;

/** Returns a function that serves a contract route: it authenticates, validates, then handles. */
export function createRouter(server: FastifyInstance, context: Context) {
  return function addRoute<Definition extends Route>(
    route: Definition,
    handle: RouteHandler<Definition>,
  ): void {
    server.route({
      method: route.method,
      url: route.path.replace(/\{(\w+)\}/g, ':$1'),
      onRequest:
        route.access === 'public' ? [] : (request) => authorizeRequest(context, route, request),
      async handler(request, reply) {
        const output = await handle({
          params: parsePart('path', route.params, request.params),
          query: parsePart('query', route.query, omitEmptyValues(request.query as object)),
          body: parsePart('body', route.body, request.body),
          session: request.session,
          request,
        } as RouteInput<Definition>);

        if (!route.response) return reply.code(204).send();
        if (route.response === 'text/csv') reply.type('text/csv; charset=utf-8');
        reply.code(route.status ?? 200);
        return output;
      },
    });
  };
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

async function authorizeRequest(
  context: Context,
  route: Route,
  request: FastifyRequest,
): Promise<void> {
  const token = getBearerToken(request);
  if (!token) throw new ProblemError('session_expired');
  const isActivity = !route.isPolling && !(BACKGROUND_REQUEST_HEADER in request.headers);
  request.session = await authenticateToken(context, token, { isActivity });
  await context.rateLimits.countStoreRequest(request.session.store.id);
  if (route.access === 'active') requireActiveStore(request.session);
}

function parsePart(partName: string, schema: v.GenericSchema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  // Valibot's default message quotes the input, which may be a PIN.
  const result = v.safeParse(schema, input, { abortEarly: true, message: describeIssue });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? undefined;
  const detail = `${field ?? partName}: ${issue.message}`;
  throw new ProblemError('invalid_request', { field, detail });
}

function omitEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  return issue.input === undefined ? 'is required' : `must be ${issue.expected ?? issue.type}`;
}
