import { setTimeout as sleep } from 'node:timers/promises';

/** Distinguishes the servers' database connections from the administrator's. */
export const SERVER_APPLICATION_NAME = 'fault_run_server';

/** Each resolves to the number of processes, connections or sales that it affected. */
const INJECTORS = { killServer, dropConnections, terminateBackends, refuseSubmissions };
export const OUTAGES = Object.keys(INJECTORS);

const SERVER_BACKENDS = `pg_stat_activity
  where datname = current_database() and application_name = '${SERVER_APPLICATION_NAME}'`;

export async function injectOutage(system, step) {
  const affectedCount = await INJECTORS[step.outage](system, step);
  system.journal.countEvent(`outage.${step.outage}`, affectedCount);
}

async function killServer({ cluster }, { serverIndex }) {
  await cluster.killAndRestart(serverIndex);
  return 1;
}

/** A statement in progress still commits, and its server never gets the result. */
async function dropConnections({ database, databaseProxy }, { durationMs }) {
  const connectionCount = await database.queryValue(`select count(*)::int from ${SERVER_BACKENDS}`);
  databaseProxy.setState('down');
  await sleep(durationMs);
  databaseProxy.setState('up');
  return connectionCount;
}

/** A statement in progress rolls back, as in a restart of PostgreSQL. */
function terminateBackends({ database }) {
  return database.queryValue(
    `select count(pg_terminate_backend(pid))::int from ${SERVER_BACKENDS}`,
  );
}

async function refuseSubmissions({ database, gateway }, { durationMs }) {
  const startTime = await database.queryValue('select now()');
  await gateway.refuseConnections(durationMs);
  return database.queryValue(
    `select count(*)::int from gateway_attempts join transactions on id = transaction_id
     where not is_submitted and created_at >= $1`,
    startTime,
  );
}
