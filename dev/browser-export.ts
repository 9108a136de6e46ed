import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import sirv from 'sirv';
import { BROWSER_PROJECT, runExpo } from './expo';

const EXPORT_DIRECTORY = fileURLToPath(new URL('browser/dist', import.meta.url));

/** Builds the browser entry as for a release. It calls the API at the origin that serves it. */
export function exportBrowserApp(): Promise<void> {
  return runExpo(
    BROWSER_PROJECT,
    ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY],
    '',
  );
}

/** Serves the exported app on every path that the API does not use. */
export function serveBrowserApp(server: FastifyInstance): void {
  const serveFile = sirv(EXPORT_DIRECTORY, { single: true, maxAge: 3600 });
  server.get('/*', (request, reply) => {
    reply.hijack();
    serveFile(request.raw, reply.raw);
  });
}
