import type { Output, TableColumn } from '../output';
import type { AdminDatabase, DeploymentSettings } from '../tables';
import { fetchResults, getTotals, type Result, type ResultKind, type Total } from './comparison';

const KIND_LABELS: Record<ResultKind, string> = {
  delivered_but_refunded: 'Delivered but refunded',
  charged_but_not_delivered: 'Charged but not delivered',
  different_amount: 'Different amount',
  unknown: 'Unknown to us',
  duplicate: 'Delivered more than once',
  pending: 'Still pending',
  matched: 'In agreement',
};

const RESULT_COLUMNS: TableColumn<Result>[] = [
  { heading: 'Line', getCell: (result) => result.line_number, isNumeric: true },
  { heading: 'Client reference', getCell: (result) => result.reference },
  { heading: 'Their status', getCell: (result) => result.file_status ?? 'not in file' },
  { heading: 'Their amount', getCell: (result) => result.file_amount, isNumeric: true },
  { heading: 'Our status', getCell: (result) => result.sale_status },
  { heading: 'Our amount', getCell: (result) => result.sale_amount, isNumeric: true },
  { heading: 'Terminal', getCell: (result) => result.terminal_id },
  { heading: 'Sold', getCell: (result) => result.local_time },
  { heading: 'Sale ID', getCell: (result) => result.sale_id },
];

const TOTAL_COLUMNS: TableColumn<Total>[] = [
  { heading: 'Kind', getCell: (total) => KIND_LABELS[total.kind] },
  { heading: 'Count', getCell: (total) => total.result_count, isNumeric: true },
  { heading: 'Their amount', getCell: (total) => total.file_amount, isNumeric: true },
  { heading: 'Our amount', getCell: (total) => total.sale_amount, isNumeric: true },
];

/** Prints the differences by kind, and the totals last, where a long report leaves them in view. */
export async function printReport(
  transaction: AdminDatabase,
  output: Output,
  settings: DeploymentSettings,
): Promise<void> {
  const totals = await getTotals(transaction);
  for (const { kind, result_count } of totals) {
    if (kind === 'matched' || result_count === 0) continue;
    await output.printLines('', `${KIND_LABELS[kind]}:`);
    await output.streamTable(fetchResults(transaction, kind, settings.time_zone), RESULT_COLUMNS);
  }
  await output.printLines('', `Totals in ${settings.currency}:`);
  await output.streamTable([totals], TOTAL_COLUMNS);
}
