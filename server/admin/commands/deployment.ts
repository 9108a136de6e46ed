import { InvalidArgumentError, type Command } from 'commander';
import { sql } from 'kysely';
import { migrateDatabase } from '../../src/database/migrate';
import type { AdminContext } from '../context';
import { CommandError } from '../errors';
import { getSettings } from '../queries';
import type { AdminDatabase } from '../tables';

interface SetupOptions {
  locale?: string;
  currency?: string;
  timeZone?: string;
  supportUrl?: string;
  adminEmail?: string;
  depositInstructions?: string;
}

export function addDeploymentCommands(program: Command, context: AdminContext): void {
  const { db, databaseUrl, output } = context;

  program
    .command('migrate')
    .description("create or update the schema (as the database's owner)")
    .action(async () => {
      await migrateDatabase(databaseUrl);
      await output.printLines('The database is up to date.');
    });

  program
    .command('grant-access')
    .description("let a role use the admin interface (as the database's owner)")
    .argument('<role>', 'an existing PostgreSQL role')
    .action(async (roleName: string) => {
      await sql`select grant_admin_access(${roleName})`.execute(db);
      await output.printLines(`The role ${roleName} can use the admin interface.`);
    });

  program
    .command('setup')
    .summary("show or change the deployment's settings")
    .description(
      `Prints the deployment's settings, after changing those given. The first call needs --locale, --currency and --time-zone. An empty value ("") clears any of the other three.`,
    )
    .option('--locale <tag>', 'language and region, such as es-MX', normalizeLocale)
    .option('--currency <code>', 'such as MXN; fixed once a store has been credited', readCurrency)
    .option('--time-zone <name>', 'such as America/Mexico_City')
    .option('--support-url <url>', "what the app's support link opens")
    .option('--admin-email <address>', 'receives late confirmations and deletion requests')
    .option('--deposit-instructions <text>', 'tells stores how to add to their balance')
    .action(async (options: SetupOptions) => {
      await saveSettings(db, options);
      const settings = await getSettings(db);
      await output.printLines(
        `Locale                ${settings.locale}`,
        `Currency              ${settings.currency}`,
        `Time zone             ${settings.time_zone}`,
        `Support URL           ${settings.support_url ?? '-'}`,
        `Admin e-mail          ${settings.admin_email ?? '-'}`,
        `Deposit instructions  ${settings.deposit_instructions ?? '-'}`,
      );
    });
}

async function saveSettings(db: AdminDatabase, options: SetupOptions): Promise<void> {
  const { locale, currency, timeZone: time_zone } = options;
  // Kysely leaves out a column whose value is undefined.
  const optionalValues = {
    support_url: convertBlankToNull(options.supportUrl),
    admin_email: convertBlankToNull(options.adminEmail),
    deposit_instructions: convertBlankToNull(options.depositInstructions),
  };

  const existingRow = await db.selectFrom('settings').select('locale').executeTakeFirst();
  if (!existingRow) {
    if (!locale || !currency || !time_zone) {
      throw new CommandError('the first setup needs --locale, --currency and --time-zone');
    }
    await db
      .insertInto('settings')
      .values({ locale, currency, time_zone, ...optionalValues })
      .execute();
  } else if (Object.keys(options).length > 0) {
    await db
      .updateTable('settings')
      .set({ locale, currency, time_zone, ...optionalValues })
      .execute();
  }
}

function convertBlankToNull(text: string | undefined): string | null | undefined {
  return text === undefined ? undefined : text.trim() || null;
}

/** Turns `es_mx` into `es-MX`. */
function normalizeLocale(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[-_](\w+)$/, (_, region: string) => `-${region.toUpperCase()}`);
}

function readCurrency(text: string): string {
  const currency = text.trim().toUpperCase();
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw new InvalidArgumentError('Give an ISO 4217 currency code, such as MXN.');
  }
  return currency;
}
