import pLimit from 'p-limit';
import { registerTestStore } from '../api-client';
import { startDatabaseProxy } from '../loopback-servers';
import { CALLBACK_SECRET, SERVER_SECRET } from '../system';
import { runAdminAction } from './administrator';
import { createClients } from './clients';
import { createClock } from './clock';
import { startFaultyGateway } from './faulty-gateway';
import { findViolations } from './invariants';
import { createJournal } from './journal';
import { injectOutage, SERVER_APPLICATION_NAME } from './outages';
import { planRound, STORE_COUNT } from './plan';
import { createServerCluster } from './server-cluster';

const CONCURRENT_STEP_COUNT = 32;
const MIN_SALES_PER_ROUND = 500;
/** Every round waits for a server to restart, so a long run has larger rounds. */
const TARGET_ROUND_COUNT = 20;

/** Runs rounds of the plan until `saleCount` sales are accepted, lets them end, and audits them. */
export async function executeFaultRun(database, { seed, saleCount }) {
  const system = await startSystem(database);
  const { journal, clock, cluster, gateway } = system;
  const clients = createClients(system);
  const stepRunners = {
    sale: (step) => clients.sendSale(step),
    admin: (step) => runAdminAction(system, step),
    outage: (step) => injectOutage(system, step),
  };

  const salesPerRound = Math.max(MIN_SALES_PER_ROUND, Math.ceil(saleCount / TARGET_ROUND_COUNT));
  await clock.tickDuring(async () => {
    for (let roundIndex = 0; journal.acceptedSaleIds.size < saleCount; roundIndex += 1) {
      const steps = planRound(seed, roundIndex, salesPerRound);
      await pLimit(CONCURRENT_STEP_COUNT).map(steps, (step) => stepRunners[step.kind](step));
      if (journal.unexpectedResponses.length > 0) break;
    }
  });

  await gateway.recover();
  await clock.drainQueue(journal.deliveries);
  await clients.lookUpInterruptedSales();
  await cluster.shutDown();

  return { violations: await findViolations(system), eventCounts: journal.eventCounts };
}

async function startSystem(database) {
  const journal = createJournal();
  const clock = createClock(database);
  const databaseProxy = await startDatabaseProxy(database.url);
  const cluster = createServerCluster();
  const gateway = await startFaultyGateway({ journal, cluster, clock });
  await cluster.start({
    DATABASE_URL: `${databaseProxy.url}?application_name=${SERVER_APPLICATION_NAME}`,
    SERVER_SECRET,
    GATEWAY_URL: gateway.url,
    GATEWAY_CALLBACK_SECRET: CALLBACK_SECRET,
  });

  const stores = [];
  for (let storeIndex = 0; storeIndex < STORE_COUNT; storeIndex += 1) {
    // The first store keeps running out of balance, so that its sales compete for the last of it.
    const balance = storeIndex === 0 ? '1000.00' : '100000000.00';
    stores.push(await registerTestStore(cluster.getUrl(0), database, { balance }));
    journal.credits.push({ storeIndex, amount: balance });
  }
  return { database, databaseProxy, journal, clock, cluster, gateway, stores };
}
