import type { Period } from '@pos/contract/schemas/reports';
import type { AdminContext } from '../context';
import { CommandError } from '../errors';
import { getSettings } from '../queries';
import type { AdminDatabase } from '../tables';
import { createResultsTable } from './comparison';
import { printReport } from './report';
import { openSettlementFile } from './settlement-file';
import { createSettlementTable, inferPeriod } from './settlement-table';

/** Compares the settlement file at `path` with our sales. It writes only temporary tables. */
export async function reconcileSettlement(
  { db, output }: AdminContext,
  path: string,
  requestedPeriod: Partial<Period>,
): Promise<void> {
  const settings = await getSettings(db);
  await db.transaction().execute(async (transaction) => {
    const file = await openSettlementFile(path, settings);
    const rowCount = await createSettlementTable(transaction, file.rows, (count) =>
      output.printDiagnostic(`Rows read: ${count}`),
    );
    output.printDiagnostic(`Rows read: ${rowCount} in all. Comparing them with our sales...`);
    const period = await resolvePeriod(transaction, requestedPeriod, settings.time_zone);
    await createResultsTable(transaction, period, settings.time_zone);

    await output.printLines(
      file.columns.includes('status')
        ? `Rows in the file: ${rowCount}`
        : `Rows in the file: ${rowCount}, all taken as delivered since it has no status column`,
      period
        ? `Period: ${period.from} to ${period.to}, ${settings.time_zone}`
        : 'Period: none, since the file names no sale of ours. Give --from and --to to list the sales that it lacks.',
    );
    await printReport(transaction, output, settings);
  });
}

/** Fills in from the file whichever end of the period was not requested. */
async function resolvePeriod(
  transaction: AdminDatabase,
  requestedPeriod: Partial<Period>,
  timeZone: string,
): Promise<Period | undefined> {
  const { from, to } = { ...(await inferPeriod(transaction, timeZone)), ...requestedPeriod };
  if (from && to && from <= to) return { from, to };
  if (!from && !to) return undefined;
  throw new CommandError(
    'the file names no sale of ours in that period: give both --from and --to',
  );
}
