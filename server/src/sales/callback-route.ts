import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { CallbackVerifier } from '../gateway/gateway';
import { ProblemError } from '../http/problem';
import { createRouter } from '../http/router';
import { getSaleByClientRef } from './sale';
import { applyGatewayReply } from './settle-sale';

export async function registerCallbackRoute(
  server: FastifyInstance,
  context: Context,
  verifyCallback?: CallbackVerifier,
): Promise<void> {
  await server.register((scope, _options, done) => {
    // The signature covers the raw body. In this scope, no body is parsed until it is verified.
    const parseJson = scope.getDefaultJsonParser('error', 'error');
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, rawBody, onParsed) => {
      if (verifyCallback?.(rawBody, request.headers)) void parseJson(request, rawBody, onParsed);
      else onParsed(new ProblemError('invalid_signature'));
    });

    const addRoute = createRouter(scope, context);
    addRoute(ROUTES.receiveGatewayCallback, async ({ body: reply }) => {
      const { sale, issuer } = await getSaleByClientRef(context, reply.client_ref);
      await applyGatewayReply(context, sale, issuer, reply);
    });
    done();
  });
}
