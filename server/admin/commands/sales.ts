import type { Command } from 'commander';
import { formatLocalTime } from '../../src/database/time';
import type { AdminContext } from '../context';
import { callFunction, getSettings } from '../queries';
import type { AdminDatabase } from '../tables';
import { SALE_ID_ARGUMENT } from './arguments';
import { printWithBalance } from './balances';

export function addSaleCommands(program: Command, context: AdminContext): void {
  const { db } = context;

  program
    .command('reverse')
    .summary('refund a confirmed sale and cancel its commission')
    .description(
      'Refunds a confirmed sale to the store and cancels its commission. The provider is not told.',
    )
    .addArgument(SALE_ID_ARGUMENT)
    .argument('<reason>', 'the store can read it')
    .action(async (saleId: string, reason: string) => {
      await callFunction(db, 'reverse_transaction', saleId, reason);
      const sale = await getSale(db, saleId);
      await printWithBalance(context, sale.terminal_id, `Reversed the sale of ${sale.amount}.`);
    });

  program
    .command('late')
    .description('list the refunded sales that the provider confirmed afterwards')
    .option('--all', 'include those already charged', false)
    .action(({ all }: { all: boolean }) => printLateConfirmations(context, all));

  program
    .command('charge-late')
    .description('charge the store for a sale that late lists')
    .addArgument(SALE_ID_ARGUMENT)
    .action(async (saleId: string) => {
      await callFunction(db, 'charge_late_sale', saleId);
      const sale = await getSale(db, saleId);
      await printWithBalance(context, sale.terminal_id, `Charged ${sale.amount}.`);
    });
}

function getSale(db: AdminDatabase, saleId: string) {
  return db
    .selectFrom('admin_transactions')
    .select(['terminal_id', 'amount'])
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow();
}

async function printLateConfirmations(
  { db, output }: AdminContext,
  includesCharged: boolean,
): Promise<void> {
  const settings = await getSettings(db);
  const sales = await db
    .selectFrom('admin_late_confirmations')
    .selectAll()
    .select(formatLocalTime('sold_at', settings.time_zone).as('local_time'))
    .$if(!includesCharged, (query) => query.where('charged_at', 'is', null))
    .orderBy('sold_at')
    .execute();
  await output.printTable(sales, 'No late confirmations to charge.', [
    { heading: 'Sale ID', getCell: (sale) => sale.transaction_id },
    { heading: 'Sold', getCell: (sale) => sale.local_time },
    { heading: 'Terminal', getCell: (sale) => sale.terminal_id },
    { heading: 'Operator', getCell: (sale) => sale.operator_code },
    { heading: 'Target', getCell: (sale) => sale.target },
    { heading: 'Amount', getCell: (sale) => sale.amount, isNumeric: true },
    { heading: 'Charged', getCell: (sale) => (sale.charged_at ? 'yes' : 'no') },
    { heading: 'Provider reference', getCell: (sale) => sale.provider_ref },
  ]);
}
