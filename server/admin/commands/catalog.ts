import type { Command } from 'commander';
import { readCatalogFile } from '../catalog/catalog-file';
import { printCatalog } from '../catalog/print-catalog';
import { saveCatalog } from '../catalog/save-catalog';
import type { AdminContext } from '../context';
import { getSettings } from '../queries';

const CATALOG_FILE_HELP = `
Columns, by the row's kind (optional ones in brackets):
  every row       kind, code, name, [active]
  mobile, biller  min_amount, max_amount, [preset_amounts], [commission_rate], [supports_lookup]
  package         operator_code, validity_days, price, [description]

Example: docs/examples/catalog.csv`;

export function addCatalogCommands(program: Command, context: AdminContext): void {
  const { db, output } = context;

  program
    .command('catalog')
    .description('list the operators, billers and packages')
    .action(() => printCatalog(context));

  program
    .command('load-catalog')
    .summary('add or update operators, billers and packages from a CSV file')
    .description(
      'Adds or updates operators, billers and packages, by code. Those that the file omits stay as they are. A file with an error changes nothing.',
    )
    .argument('<file>', 'a CSV file in UTF-8')
    .addHelpText('after', CATALOG_FILE_HELP)
    .action(async (path: string) => {
      const file = await readCatalogFile(path, await getSettings(db));
      await saveCatalog(db, file);
      for (const heading of file.ignoredHeadings) {
        output.printDiagnostic(`warning: ignored the unknown column '${heading}'`);
      }
      await output.printLines(
        `Loaded the catalog. Operators and billers: ${file.operators.length}. Packages: ${file.packages.length}.`,
      );
    });
}
