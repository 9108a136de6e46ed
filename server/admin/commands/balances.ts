import { isLessThan } from '@pos/contract/money';
import type { Command } from 'commander';
import { sql } from 'kysely';
import { formatLocalTime } from '../../src/database/time';
import { readAmount } from '../amounts';
import type { AdminContext } from '../context';
import { callFunction, getSettings, getStore } from '../queries';
import { readCount, TERMINAL_ID_ARGUMENT } from './arguments';

const DEFAULT_LEDGER_LIMIT = 50;

const ADJUSTMENTS = [
  {
    commandName: 'credit',
    description: "add a deposit to a store's balance",
    functionName: 'credit_balance',
    entryKind: 'credit',
    pastTense: 'Credited',
  },
  {
    commandName: 'correct',
    description: "deduct a wrongly credited amount from a store's balance",
    functionName: 'debit_balance',
    entryKind: 'correction',
    pastTense: 'Deducted',
  },
] as const;

export function addBalanceCommands(program: Command, context: AdminContext): void {
  for (const adjustment of ADJUSTMENTS) {
    program
      .command(adjustment.commandName)
      .description(adjustment.description)
      .addArgument(TERMINAL_ID_ARGUMENT)
      .argument('<amount>', 'a positive amount, such as 1500 or 1500.50')
      .argument('<reference>', "such as the deposit slip's number; each is applied only once")
      .action((terminalId: string, amountText: string, reference: string) =>
        adjustBalance(context, adjustment, { terminalId, amountText, reference }),
      );
  }

  program
    .command('ledger')
    .description("list the entries that explain a store's balance, newest first")
    .addArgument(TERMINAL_ID_ARGUMENT)
    .option('--limit <count>', 'the most entries to list', readCount, DEFAULT_LEDGER_LIMIT)
    .action((terminalId: string, { limit }: { limit: number }) =>
      printLedger(context, terminalId, limit),
    );

  program
    .command('pay-commission')
    .description("pay a store's unpaid commission into its balance")
    .addArgument(TERMINAL_ID_ARGUMENT)
    .action(async (terminalId: string) => {
      const amount = await callFunction(context.db, 'pay_commission', terminalId);
      const isPaid = isLessThan('0.00', amount);
      const message = isPaid ? `Paid ${amount} of commission.` : 'No commission is due.';
      await printWithBalance(context, terminalId, message);
    });
}

export async function printWithBalance(
  { db, output }: AdminContext,
  terminalId: string,
  message: string,
): Promise<void> {
  const { balance, currency } = await getStore(db, terminalId);
  await output.printLines(`${message} The balance of ${terminalId} is ${balance} ${currency}.`);
}

async function adjustBalance(
  context: AdminContext,
  { functionName, entryKind, pastTense }: (typeof ADJUSTMENTS)[number],
  { terminalId, amountText, reference }: Record<'terminalId' | 'amountText' | 'reference', string>,
): Promise<void> {
  const { db } = context;
  const amount = readAmount('amount', amountText, await getSettings(db));
  // The function's result is the same for a repeat, which the administrator needs to be told of.
  const earlierEntry = await db
    .selectFrom('admin_ledger')
    .select('id')
    .where('kind', '=', entryKind)
    .where(sql<boolean>`reference is not null and upper(reference) = upper(btrim(${reference}))`)
    .executeTakeFirst();
  await callFunction(db, functionName, terminalId, amount, reference);
  const message = earlierEntry
    ? `Nothing changed: reference '${reference}' was already applied.`
    : `${pastTense} ${amount}.`;
  await printWithBalance(context, terminalId, message);
}

async function printLedger(
  { db, output }: AdminContext,
  terminalId: string,
  limit: number,
): Promise<void> {
  const store = await getStore(db, terminalId);
  const settings = await getSettings(db);
  const entries = await db
    .selectFrom('admin_ledger')
    .selectAll()
    .select(formatLocalTime('created_at', settings.time_zone).as('local_time'))
    .where('store_id', '=', store.id)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  await output.printTable(entries.slice(0, limit), 'No ledger entries.', [
    { heading: 'Time', getCell: (entry) => entry.local_time },
    { heading: 'Kind', getCell: (entry) => entry.kind },
    { heading: 'Amount', getCell: (entry) => entry.amount, isNumeric: true },
    { heading: 'Balance', getCell: (entry) => entry.balance_after, isNumeric: true },
    {
      heading: 'Reference or sale ID',
      getCell: (entry) => entry.reference ?? entry.transaction_id,
    },
  ]);
  if (entries.length > limit) output.printDiagnostic('There are older entries: raise --limit.');
}
