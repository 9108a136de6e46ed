import { parseAmount } from '@pos/contract/money';
import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { requireValid } from '../http/problem';
import { createRouter } from '../http/router';
import { sendAdminMail } from '../mail/admin-mail';
import { requireSessionPin } from './pin-attempts';
import { changePin, resetPin } from './pin-changes';
import { registerStore } from './registration';
import { deleteSession } from './sessions';
import { signIn } from './sign-in';
import { getAccount } from './stores';

export function registerAccountRoutes(server: FastifyInstance, context: Context): void {
  const { db, rateLimits, tasks } = context;
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.registerStore, ({ body, request }) =>
    rateLimits.limitFailures(request.ip, () => registerStore(context, body)),
  );
  addRoute(ROUTES.resetPin, ({ body, request }) =>
    rateLimits.limitFailures(request.ip, () => resetPin(context, body)),
  );
  addRoute(ROUTES.signIn, ({ body, request }) => signIn(context, body, request.ip));
  addRoute(ROUTES.signOut, ({ session }) => deleteSession(db, session));
  addRoute(ROUTES.changePin, ({ session, body }) => changePin(context, session, body));
  addRoute(ROUTES.getAccount, ({ session }) => getAccount(db, session.store.id));

  addRoute(ROUTES.updateAccount, async ({ session: { store, catalog }, body }) => {
    const text = body.low_balance_threshold;
    const threshold =
      text === null
        ? null
        : requireValid('low_balance_threshold', parseAmount(text, catalog.deployment.locale));
    await db
      .updateTable('stores')
      .set({ low_balance_threshold: threshold })
      .where('id', '=', store.id)
      .execute();
    return getAccount(db, store.id);
  });

  addRoute(ROUTES.requestDeletion, async ({ session, body }) => {
    await requireSessionPin(context, session, body.pin);
    await db
      .insertInto('deletion_requests')
      .values({ store_id: session.store.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tasks.start('send admin mail', () => sendAdminMail(context));
    return getAccount(db, session.store.id);
  });
}
