import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { runInParallel } from '../parallel';
import { sendCallback } from '../system';
import { SERVER_COUNT } from './server-cluster';

/** A server that reads any of these as a rejection refunds a sale that was delivered. */
export const GARBAGE_RESPONSES = [
  { status: 200, body: '' },
  { status: 502, body: '<html>Bad Gateway</html>' },
  { status: 200, body: '{"client_ref":"CLIENT_REF","status":"REJECTED"' },
  { status: 200, body: '{"client_ref":"CLIENT_REF","status":"FAILED"}' },
  { status: 500, body: '{"client_ref":"CLIENT_REF","status":"REJECTED"}' },
  {
    status: 200,
    body: '{"client_ref":"00000000-0000-4000-8000-000000000000","status":"REJECTED"}',
  },
];

/** How the gateway answers every call about a sale, the submission and status checks alike. */
const RESPONDERS = {
  none: (call) => call.reply(call.outcome),
  hang: () => undefined,
  reset: (call) => call.resetConnection(),
  garbage: (call) => call.replyWithGarbage(),
  lostSale: (call) => call.reply(call.isSubmission ? 'ACCEPTED' : 'UNKNOWN'),
  polledOutcome: (call) => call.reply(call.isSubmission ? 'ACCEPTED' : call.outcome),
  async duplicateAnswer(call) {
    call.reply(call.outcome);
    await runInParallel(SERVER_COUNT, call.sendCallback);
  },
  async retractedRejection(call) {
    call.reply('REJECTED');
    await call.sendCallback();
  },
  async lateReply(call) {
    if (call.isSubmission) await call.waitUntilLate();
    call.reply(call.isSubmission ? call.outcome : 'ACCEPTED');
  },
  async lateCallback(call) {
    call.reply('ACCEPTED');
    if (!call.isSubmission) return;
    await call.waitUntilLate();
    await call.sendCallback();
  },
};

export const GATEWAY_FAULTS = Object.keys(RESPONDERS).filter((fault) => fault !== 'none');

/** A provider on loopback HTTP. It does not deduplicate: a repeated submission is delivered again. */
export async function startFaultyGateway({ journal, cluster, clock }) {
  const responderTasks = [];
  let hasRecovered = false;

  async function handleRequest(request, response) {
    if (request.method === 'GET') {
      const sale = journal.plannedSales.get(request.url.replace('/sales/', ''));
      return sendReply(sale, response, { isSubmission: false });
    }
    // A server that is killed while sending leaves an incomplete body.
    const submission = await json(request).catch(() => undefined);
    if (!submission) return;

    const sale = journal.plannedSales.get(submission.client_ref);
    const earlierSubmissions = journal.submissions.get(sale.clientRef) ?? [];
    journal.submissions.set(sale.clientRef, [...earlierSubmissions, submission]);
    if (getOutcome(sale) === 'CONFIRMED') journal.deliveries.add(sale.clientRef);
    journal.countEvent(`gateway.${sale.gatewayFault}`);
    return sendReply(sale, response, { isSubmission: true });
  }

  function getOutcome(sale) {
    if (!journal.submissions.has(sale.clientRef) || sale.gatewayFault === 'lostSale') {
      return 'UNKNOWN';
    }
    return sale.isDeliverable ? 'CONFIRMED' : 'REJECTED';
  }

  function sendReply(sale, response, { isSubmission }) {
    const { clientRef, garbageResponse } = sale;
    const outcome = getOutcome(sale);
    return RESPONDERS[hasRecovered ? 'none' : sale.gatewayFault]({
      isSubmission,
      outcome,
      reply: (status) => response.end(JSON.stringify({ client_ref: clientRef, status })),
      replyWithGarbage: () =>
        response
          .writeHead(garbageResponse.status)
          .end(garbageResponse.body.replace('CLIENT_REF', clientRef)),
      resetConnection: () => response.socket?.resetAndDestroy(),
      waitUntilLate: () => clock.waitForDeadline(clientRef).then(() => sleep(sale.lateDelayMs)),
      async sendCallback(serverIndex = sale.serverIndex) {
        const { status, body } = await cluster.sendWithRetries(serverIndex, (url) =>
          sendCallback(url, { client_ref: clientRef, status: outcome }),
        );
        if (status >= 300) journal.unexpectedResponses.push({ clientRef, body });
      },
    });
  }

  const server = createServer((request, response) => {
    // During an outage, a connection that is kept alive would let further submissions through.
    if (!server.listening) response.setHeader('connection', 'close');
    responderTasks.push(handleRequest(request, response));
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();

  return {
    url: `http://127.0.0.1:${port}`,

    /** Closes idle connections and stops listening for `durationMs`. Open calls continue. */
    async refuseConnections(durationMs) {
      server.close();
      await sleep(durationMs);
      await listen(port);
    },

    /** Ends the faults: sends the outstanding answers, drops hung calls and answers correctly. */
    async recover() {
      hasRecovered = true;
      await Promise.all(responderTasks);
      server.closeAllConnections();
    },
  };
}
