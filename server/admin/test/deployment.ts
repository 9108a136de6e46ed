import { randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';
import { createAdminRole } from '../../test/admin-role';
import { createTestDatabase } from '../../test/database';
import { runProgram } from '../program';

/** Runs the command line in this process, with `env` as its environment. */
export async function runWithEnvironment(env, ...args) {
  const output = { stdout: '', stderr: '' };
  const createStream = (name) =>
    new Writable({
      write(chunk, _encoding, callback) {
        output[name] += chunk;
        callback();
      },
    });
  const host = { env, stdout: createStream('stdout'), stderr: createStream('stderr') };
  const exitCode = await runProgram(args, host);
  return { exitCode, ...output };
}

/** Splits printed tables into lines of cells. */
export function splitTable(text) {
  return text
    .trimEnd()
    .split('\n')
    .map((line) => line.trim().split(/ {2,}/));
}

/** Creates a database on which `runCommand` has only the grants of the panel's role. */
export async function createTestDeployment(options) {
  const database = await createTestDatabase(options);
  const adminRole = await createAdminRole(database);

  /** `status` is a sale's status, `late` or `late_charged`. */
  async function createSale({ status = 'confirmed', amount = '20.00', ...overrides } = {}) {
    const { target = '2221234567', soldAt = new Date() } = overrides;
    const terminalId = overrides.terminalId ?? (await database.authorizeTerminal());
    const [sale] = await database.query(
      `insert into transactions (store_id, client_ref, type, operator_id, operator_code,
         operator_name, target, amount, commission, created_at)
       select id, $2, 'topup', gen_random_uuid(), 'AURA', 'Aura', $3, $4, 1.10, $5
       from stores where terminal_id = $1
       returning id, client_ref`,
      ...[terminalId, randomUUID(), target, amount, soldAt],
    );
    for (const statement of STATEMENTS_BY_STATUS[status]) await database.query(statement, sale.id);
    return { id: sale.id, clientRef: sale.client_ref, terminalId };
  }

  return {
    database,
    adminUrl: adminRole.url,
    createSale,
    runCommand: (...args) => runWithEnvironment({ ADMIN_DATABASE_URL: adminRole.url }, ...args),
    getStore: async (terminalId) =>
      (await database.query('select * from admin_stores where terminal_id = $1', terminalId))[0],
    async drop() {
      await adminRole.drop();
      await database.drop();
    },
  };
}

const CONFIRM = `update transactions set status = 'confirmed' where id = $1`;
const FAIL = `update transactions set status = 'failed', failure_code = 'timed_out' where id = $1`;
const CONFIRM_LATE = `insert into late_confirmations values ($1, 'OP-884120')`;

const STATEMENTS_BY_STATUS = {
  pending: [],
  confirmed: [CONFIRM],
  failed: [FAIL],
  reversed: [CONFIRM, `select reverse_transaction($1, 'Wrong number')`],
  late: [FAIL, CONFIRM_LATE],
  late_charged: [FAIL, CONFIRM_LATE, 'select charge_late_sale($1)'],
};
