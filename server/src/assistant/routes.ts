import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createRouter } from '../http/router';
import { askAssistant, listMessages } from './chat';
import { getRemainingQuota, runWithQuota } from './quota';

export function registerAssistantRoutes(server: FastifyInstance, context: Context): void {
  const { db } = context;
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.listAssistantMessages, async ({ session, query }) => {
    const page = await listMessages(db, session.store.id, query);
    return { ...page, remaining_today: await getRemainingQuota(db, session) };
  });

  addRoute(ROUTES.askAssistant, async ({ session, body }) => {
    const exchange = await runWithQuota(db, session, () => askAssistant(context, session, body));
    return { ...exchange, remaining_today: await getRemainingQuota(db, session) };
  });
}
