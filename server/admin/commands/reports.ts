import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { Period } from '@pos/contract/schemas/reports';
import type { Command } from 'commander';
import type { AdminContext } from '../context';
import { toFileError } from '../errors';
import { getStore } from '../queries';
import { reconcileSettlement } from '../reconciliation/reconcile';
import { exportSales } from '../sales-export';
import { checkPeriod, readDate, readTerminalId } from './arguments';

interface ExportOptions extends Partial<Period> {
  terminal?: string;
  output?: string;
}

const SETTLEMENT_FILE_HELP = `
Columns: client_ref, amount and, optionally, status. Without a status column,
every row counts as delivered.

Example: docs/examples/settlement.csv`;

export function addReportCommands(program: Command, context: AdminContext): void {
  program
    .command('export-sales')
    .description('write sales as CSV, oldest first')
    .option('--from <date>', "first day, as YYYY-MM-DD in the deployment's time zone", readDate)
    .option('--to <date>', 'last day, included', readDate)
    .option('--terminal <id>', "only this store's sales", readTerminalId)
    .option('--output <file>', 'the file to write (default: standard output)')
    .action((options: ExportOptions) => writeSales(context, options));

  program
    .command('reconcile')
    .summary("list the differences between a provider's settlement file and our sales")
    .description(
      "Lists the differences between a provider's settlement file and our sales, and changes nothing. Every sale that we charged from --from to --to must be in the file.",
    )
    .argument('<file>', 'a CSV file in UTF-8')
    .option('--from <date>', "YYYY-MM-DD (default: the day of the file's first sale)", readDate)
    .option('--to <date>', "YYYY-MM-DD (default: the day of the file's last sale)", readDate)
    .addHelpText('after', SETTLEMENT_FILE_HELP)
    .action(async (path: string, period: Partial<Period>) => {
      checkPeriod(period);
      await reconcileSettlement(context, path, period);
    });
}

async function writeSales({ db, output }: AdminContext, options: ExportOptions): Promise<void> {
  const { terminal, output: path, ...period } = options;
  checkPeriod(period);
  const store = terminal ? await getStore(db, terminal) : undefined;

  await db.transaction().execute(async (transaction) => {
    const chunks = exportSales(transaction, { ...period, storeId: store?.id });
    if (path === undefined) {
      for await (const chunk of chunks) await output.writeRaw(chunk);
      return;
    }
    const file = await open(path, 'w').catch((error: unknown) => {
      throw toFileError(path, error);
    });
    await pipeline(chunks, file.createWriteStream());
    await output.printLines(`Wrote ${path}.`);
  });
}
