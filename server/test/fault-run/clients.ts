import { sumMoney } from '@pos/contract/money';
import { runInParallel } from '../parallel';

export const CLIENT_FAULTS = ['replay', 'concurrentReplay', 'conflictingReplay'];
const CONCURRENT_REQUEST_COUNT = 3;

/** The stores' phones. Each repeats a request, with the same `client_ref`, until it is answered. */
export function createClients({ journal, cluster, database, stores }) {
  const interruptedSales = new Set();

  function sendRequest(sale, serverIndex) {
    const request = {
      client_ref: sale.clientRef,
      type: sale.type,
      operator_id: database.productIds[sale.operatorCode],
      package_id: database.productIds[sale.packageCode],
      target: sale.target,
      amount: sale.amount,
    };
    const send = (url) => stores[sale.storeIndex].connectTo(url).sendSale(request);
    return cluster.sendWithRetries(serverIndex, send, () => {
      journal.countEvent('client.retry');
      interruptedSales.add(sale);
    });
  }

  async function requestSale(sale, serverIndex) {
    const { clientRef } = sale;
    const wasAccepted = journal.acceptedSaleIds.has(clientRef);
    const { body } = await sendRequest(sale, serverIndex);
    const firstSaleId = journal.acceptedSaleIds.get(clientRef) ?? body.id;

    if (body.id && body.id === firstSaleId) {
      journal.acceptedSaleIds.set(clientRef, body.id);
    } else if (body.code === 'insufficient_balance' && !wasAccepted) {
      journal.countEvent('client.insufficientBalance');
    } else {
      journal.unexpectedResponses.push({ clientRef, body });
    }
  }

  async function requestConflictingSale(sale, serverIndex) {
    const amount = sumMoney([sale.amount, '0.01']);
    const { body } = await sendRequest({ ...sale, amount }, serverIndex);
    if (body.code !== 'client_ref_conflict') {
      journal.unexpectedResponses.push({ clientRef: sale.clientRef, body });
    }
  }

  return {
    async sendSale(sale) {
      const { clientRef, clientFault, serverIndex } = sale;
      journal.plannedSales.set(clientRef, sale);
      journal.countEvent(`client.${clientFault}`);

      const requestCount = clientFault === 'concurrentReplay' ? CONCURRENT_REQUEST_COUNT : 1;
      await runInParallel(requestCount, (index) => requestSale(sale, serverIndex + index));
      if (clientFault === 'replay') await requestSale(sale, serverIndex + 1);
      if (clientFault === 'conflictingReplay' && journal.acceptedSaleIds.has(clientRef)) {
        await requestConflictingSale(sale, serverIndex + 1);
      }
    },

    /** An unanswered request may commit after its retry was refused, so only a look-up is final. */
    async lookUpInterruptedSales() {
      for (const { clientRef, storeIndex, serverIndex } of interruptedSales) {
        if (journal.acceptedSaleIds.has(clientRef)) continue;
        const { body } = await cluster.sendWithRetries(serverIndex, (url) =>
          stores[storeIndex].connectTo(url).get(`/v1/transactions?client_ref=${clientRef}`),
        );
        body.items.forEach((sale) => journal.acceptedSaleIds.set(clientRef, sale.id));
      }
    },
  };
}
