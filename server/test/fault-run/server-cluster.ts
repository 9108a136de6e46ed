import { expect, onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../../dev/server-process';
import { runInParallel } from '../parallel';

export const SERVER_COUNT = 2;
const RETRY_OPTIONS = { interval: 50, timeout: 60_000 };

/** Production server processes, with the roles of their supervisor and their load balancer. */
export function createServerCluster() {
  /** The processes that are listening. */
  const servers = [];
  let settings;
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));

  // A process exits if the database is unreachable during its start-up.
  async function startServer() {
    servers.push(await vi.waitFor(() => startServerProcess(settings), RETRY_OPTIONS));
  }

  const getUrl = (serverIndex) => servers[serverIndex % servers.length].url;

  return {
    getUrl,

    async start(serverSettings) {
      settings = serverSettings;
      await runInParallel(SERVER_COUNT, startServer);
    },

    async killAndRestart(serverIndex) {
      const [server] = servers.splice(serverIndex, 1);
      expect(await server.stop('SIGKILL'), 'exit code of a server that crashed').toBeNull();
      await startServer();
    },

    /** Calls `send(url)` on each server in turn, until it gets a response other than 503. */
    sendWithRetries(firstServerIndex, send, onFailure) {
      let serverIndex = firstServerIndex;
      return vi.waitFor(async () => {
        try {
          const response = await send(getUrl(serverIndex));
          if (response.status === 503) throw new Error(`HTTP 503: ${response.body.code}`);
          return response;
        } catch (error) {
          serverIndex += 1;
          onFailure?.();
          throw error;
        }
      }, RETRY_OPTIONS);
    },

    async shutDown() {
      const exitCodes = await Promise.all(servers.map((server) => server.stop('SIGTERM')));
      expect(exitCodes, 'exit codes after SIGTERM').toEqual(servers.map(() => 0));
    },
  };
}
