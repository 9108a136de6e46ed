import { Readable } from 'node:stream';
import { ROUTES } from '@pos/contract/routes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createRouter } from '../http/router';
import { exportSales } from './sales-export';
import { getSummary } from './summary';

export function registerReportRoutes(server: FastifyInstance, context: Context): void {
  const { db } = context;
  const addRoute = createRouter(server, context);

  addRoute(ROUTES.getSummary, ({ session, query }) => getSummary(db, session, query));
  addRoute(ROUTES.exportSales, ({ session, query }) =>
    Readable.from(exportSales(db, session, query), { objectMode: false }),
  );
}
