import fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import type { Session } from '../accounts/sessions';
import { DatabaseUnavailableError } from '../database/errors';
import { ProblemError } from './problem';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

/** A Fastify instance with the limits, the request log and the error format that all routes share. */
export function createHttpServer(logger: Logger, trustProxy?: string): FastifyInstance {
  function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { problem, cause } = toProblemError(error);
    if (problem.status >= 500) {
      logger.error({ err: cause ?? error, route: request.routeOptions.url }, problem.code);
    }
    if (problem.retry_after_seconds) reply.header('retry-after', problem.retry_after_seconds);
    reply.code(problem.status).type('application/problem+json').send(problem);
  }

  const server = fastify({
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Requests that arrive on an open connection during a shutdown are still served.
    return503OnClosing: false,
  });
  server.decorateRequest('session', null);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ProblemError('not_found');
  });

  // Some clients send a JSON content type with every request, also those that have no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );

  // Logs the route's pattern, not the URL, whose query may hold a customer's number.
  server.addHook('onResponse', (request, reply, done) => {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      duration_ms: Math.round(reply.elapsedTime),
      store_id: request.session?.store.id,
    };
    logger.info(entry, 'request');
    // A keep-alive connection that falls idle during a shutdown would hold it open.
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });
  return server;
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ProblemError('service_unavailable', { retry_after_seconds: 1 });
  }
  // Fastify's own errors, such as malformed JSON, carry a status code.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return error.statusCode === 413
      ? new ProblemError('payload_too_large', { detail: `the limit is ${MAX_BODY_BYTES} bytes` })
      : new ProblemError('invalid_request', { detail: error.message });
  }
  return new ProblemError('internal_error');
}
