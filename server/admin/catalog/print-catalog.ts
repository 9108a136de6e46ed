import { toMoney } from '@pos/contract/money';
import Big from 'big.js';
import { sql } from 'kysely';
import type { AdminContext } from '../context';

export async function printCatalog(context: AdminContext): Promise<void> {
  await printOperators(context);
  await context.output.printLines('');
  await printPackages(context);
}

async function printOperators({ db, output }: AdminContext): Promise<void> {
  const operators = await db
    .selectFrom('operators')
    .select(['code', 'name', 'kind', 'active', 'min_amount', 'max_amount', 'commission_rate'])
    .select(['supports_lookup', sql<string[]>`preset_amounts::text[]`.as('preset_amounts')])
    .orderBy('kind', 'desc')
    .orderBy('code')
    .execute();
  await output.printTable(operators, 'No operators or billers.', [
    { heading: 'Code', getCell: (row) => row.code },
    { heading: 'Name', getCell: (row) => row.name },
    { heading: 'Kind', getCell: (row) => row.kind },
    { heading: 'Active', getCell: (row) => (row.active ? 'yes' : 'no') },
    { heading: 'Minimum', getCell: (row) => toMoney(row.min_amount), isNumeric: true },
    { heading: 'Maximum', getCell: (row) => toMoney(row.max_amount), isNumeric: true },
    { heading: 'Commission', getCell: (row) => formatRate(row.commission_rate), isNumeric: true },
    { heading: 'Lookup', getCell: (row) => (row.supports_lookup ? 'yes' : 'no') },
    { heading: 'Preset amounts', getCell: (row) => row.preset_amounts.map(toMoney).join(' ') },
  ]);
}

async function printPackages({ db, output }: AdminContext): Promise<void> {
  const packages = await db
    .selectFrom('packages')
    .innerJoin('operators', 'operators.id', 'packages.operator_id')
    .selectAll('packages')
    .select('operators.code as operator_code')
    .orderBy('operator_code')
    .orderBy('price')
    .orderBy('packages.code')
    .execute();
  await output.printTable(packages, 'No packages.', [
    { heading: 'Operator', getCell: (row) => row.operator_code },
    { heading: 'Package', getCell: (row) => row.code },
    { heading: 'Name', getCell: (row) => row.name },
    { heading: 'Active', getCell: (row) => (row.active ? 'yes' : 'no') },
    { heading: 'Price', getCell: (row) => toMoney(row.price), isNumeric: true },
    { heading: 'Days', getCell: (row) => row.validity_days, isNumeric: true },
    { heading: 'Description', getCell: (row) => row.description },
  ]);
}

function formatRate(fraction: string): string {
  return `${new Big(fraction).times(100).toFixed()}%`;
}
