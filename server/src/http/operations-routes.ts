import { timingSafeEqual } from 'node:crypto';
import { buildOpenApiDocument } from '@pos/contract/openapi';
import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { hashToken } from '../accounts/credentials';
import type { Context } from '../context';
import { ProblemError } from './problem';
import { createRouter, getBearerToken } from './router';

export function registerOperationsRoutes(
  server: FastifyInstance,
  context: Context,
  metricsToken?: string,
): void {
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.getHealth, async () => {
    await sql`select`.execute(context.db);
    return { status: 'ok' as const };
  });

  const openApiDocument = buildOpenApiDocument();
  server.get('/openapi.json', () => openApiDocument);

  if (!metricsToken) return;
  server.get('/metrics', (request, reply) => {
    const presentedToken = getBearerToken(request) ?? '';
    if (!timingSafeEqual(hashToken(presentedToken), hashToken(metricsToken))) {
      throw new ProblemError('not_found');
    }
    reply.type(context.metrics.registry.contentType);
    return context.metrics.registry.metrics();
  });
}
