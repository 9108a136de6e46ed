import { STORE_STATUSES, type StoreStatus } from '@pos/contract/schemas/accounts';
import { Option, type Command } from 'commander';
import type { AdminContext } from '../context';
import { callFunction, getStore } from '../queries';
import { readTerminalId, TERMINAL_ID_ARGUMENT } from './arguments';

const STATUS_DESCRIPTIONS: Record<StoreStatus, string> = {
  active: 'It is active.',
  disabled: 'It is disabled.',
  pending: 'It is pending: once the store has registered, confirm who it is and enable it.',
};

export function addStoreCommands(program: Command, context: AdminContext): void {
  const { db, output } = context;

  /** For a change that can leave the store pending as a side effect. */
  async function printWithStatus(terminalId: string, message: string): Promise<void> {
    const { status } = await getStore(db, terminalId);
    await output.printLines(`${message} ${STATUS_DESCRIPTIONS[status]}`);
  }

  program
    .command('authorize')
    .summary('let a new store register')
    .description(
      'Lets a new store register. A chosen ID without an e-mail could be guessed, so that store stays pending until you enable it.',
    )
    .argument('[id]', '6 to 20 letters or digits (default: a random ID)', readTerminalId)
    .option('--email <address>', "receives the store's verification codes")
    .action(async (chosenId: string | undefined, { email }: { email?: string }) => {
      const id = await callFunction(db, 'authorize_terminal', chosenId ?? null, email ?? null);
      await printWithStatus(id, `Authorized terminal ${id}.`);
    });

  program
    .command('list')
    .description('list the stores and their balances')
    .addOption(new Option('--status <status>', 'only these stores').choices(STORE_STATUSES))
    .action(({ status }: { status?: StoreStatus }) => printStores(context, status));

  program
    .command('enable')
    .description('let a pending or disabled store sell')
    .addArgument(TERMINAL_ID_ARGUMENT)
    .action(async (terminalId: string) => {
      await callFunction(db, 'set_store_status', terminalId, 'active');
      await printWithStatus(terminalId, `Terminal ${terminalId} can sign in.`);
    });

  program
    .command('disable')
    .description('block a store at once; its balance stays')
    .addArgument(TERMINAL_ID_ARGUMENT)
    .action(async (terminalId: string) => {
      await callFunction(db, 'set_store_status', terminalId, 'disabled');
      await output.printLines(`Terminal ${terminalId} is disabled.`);
    });

  program
    .command('set-email')
    .description("change where a store's verification codes go")
    .addArgument(TERMINAL_ID_ARGUMENT)
    .argument('<email>', 'the new address, or "" to remove it')
    .action(async (terminalId: string, email: string) => {
      await callFunction(db, 'set_store_email', terminalId, email);
      const description = email.trim() ? `the e-mail ${email.trim()}` : 'no e-mail';
      await printWithStatus(terminalId, `Terminal ${terminalId} now has ${description}.`);
    });

  program
    .command('unlock')
    .description('end a lockout caused by wrong PINs')
    .addArgument(TERMINAL_ID_ARGUMENT)
    .action(async (terminalId: string) => {
      await callFunction(db, 'unlock_store', terminalId);
      await output.printLines(`Unlocked terminal ${terminalId}.`);
    });

  program
    .command('reset-pin')
    .summary("erase a store's PIN, so that it registers again")
    .description(
      "Erases a store's PIN and signs its phones out. A store without an e-mail becomes pending.",
    )
    .addArgument(TERMINAL_ID_ARGUMENT)
    .action(async (terminalId: string) => {
      await callFunction(db, 'reset_pin', terminalId);
      await printWithStatus(terminalId, `Terminal ${terminalId} must register with a new PIN.`);
    });
}

async function printStores({ db, output }: AdminContext, status?: StoreStatus): Promise<void> {
  const stores = await db
    .selectFrom('admin_stores')
    .selectAll()
    .where('status', 'in', status ? [status] : STORE_STATUSES)
    .orderBy('terminal_id')
    .execute();
  await output.printTable(stores, 'No stores.', [
    { heading: 'Terminal', getCell: (store) => store.terminal_id },
    { heading: 'Status', getCell: (store) => store.status },
    { heading: 'Registered', getCell: (store) => (store.is_registered ? 'yes' : 'no') },
    { heading: 'Locked', getCell: (store) => (store.is_locked ? 'yes' : 'no') },
    { heading: 'Balance', getCell: (store) => store.balance, isNumeric: true },
    { heading: 'Unpaid commission', getCell: (store) => store.commission_unpaid, isNumeric: true },
    { heading: 'Phone', getCell: (store) => store.contact_phone },
    { heading: 'E-mail', getCell: (store) => store.email },
    { heading: 'Name', getCell: (store) => store.name },
  ]);
}
