import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer as createTcpServer } from 'node:net';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Serves HTTP until the test ends. `respond` gets each response once its request is recorded. */
export async function startHttpServer(respond) {
  const requests = [];
  const server = createHttpServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { url: `http://127.0.0.1:${server.address().port}`, requests, close };
}

export function respondWithJson(body, status = 200) {
  return (response) => response.writeHead(status).end(JSON.stringify(body));
}

/** Relays connections to the database at `databaseUrl` until the test ends, and simulates outages. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let state = 'up';

  function relayData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => state === 'up' && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createTcpServer((client) => {
    if (state === 'down') return client.destroy();
    const upstream = connect(upstreamAddress);
    relayData(client, upstream);
    relayData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** `down` drops every connection. `unresponsive` keeps them open and discards their data. */
  function setState(newState) {
    state = newState;
    if (state === 'down') sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    setState('down');
    server.close();
  });

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { url: `postgres://${login}@127.0.0.1:${server.address().port}/${database}`, setState };
}
