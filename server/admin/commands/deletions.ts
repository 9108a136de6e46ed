import type { Command } from 'commander';
import { formatLocalTime } from '../../src/database/time';
import type { AdminContext } from '../context';
import { callFunction, getSettings } from '../queries';
import { TERMINAL_ID_ARGUMENT } from './arguments';
import { printWithBalance } from './balances';

export function addDeletionCommands(program: Command, context: AdminContext): void {
  program
    .command('deletions')
    .description('list the open requests to delete a store')
    .action(() => printDeletionRequests(context));

  program
    .command('complete-deletion')
    .summary('erase the data of a store that asked for it')
    .description(
      'Disables a store that asked for deletion, and erases its name, contacts, PIN, phones, notices and chat for good. Its sales, receipts, ledger and balance stay.',
    )
    .addArgument(TERMINAL_ID_ARGUMENT)
    .action(async (terminalId: string) => {
      await callFunction(context.db, 'complete_deletion', terminalId);
      await printWithBalance(context, terminalId, 'Disabled the store and erased its data.');
    });
}

async function printDeletionRequests({ db, output }: AdminContext): Promise<void> {
  const settings = await getSettings(db);
  const requests = await db
    .selectFrom('admin_open_deletion_requests')
    .selectAll()
    .select(formatLocalTime('created_at', settings.time_zone).as('local_time'))
    .orderBy('created_at')
    .execute();
  await output.printTable(requests, 'No open deletion requests.', [
    { heading: 'Requested', getCell: (request) => request.local_time },
    { heading: 'Terminal', getCell: (request) => request.terminal_id },
    { heading: 'Balance', getCell: (request) => request.balance, isNumeric: true },
    { heading: 'Phone', getCell: (request) => request.contact_phone },
    { heading: 'E-mail', getCell: (request) => request.email },
    { heading: 'Name', getCell: (request) => request.name },
  ]);
}
