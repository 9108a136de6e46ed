import type { Writable } from 'node:stream';
import { Command, CommanderError } from 'commander';
import { openDatabase } from '../src/database/database';
import { addBalanceCommands } from './commands/balances';
import { addCatalogCommands } from './commands/catalog';
import { addDeletionCommands } from './commands/deletions';
import { addDeploymentCommands } from './commands/deployment';
import { addNotificationCommands } from './commands/notifications';
import { addReportCommands } from './commands/reports';
import { addSaleCommands } from './commands/sales';
import { addStoreCommands } from './commands/stores';
import type { AdminContext } from './context';
import { CommandError, describeError, getErrorCode } from './errors';
import { Output } from './output';
import type { AdminTables } from './tables';

interface Host {
  env: NodeJS.ProcessEnv;
  stdout: Writable;
  stderr: Writable;
}

/** Runs one command line, and returns its exit code. */
export async function runProgram(args: string[], host: Host): Promise<number> {
  const databaseUrl = host.env.ADMIN_DATABASE_URL || host.env.DATABASE_URL || '';
  // It connects at the first query, so --help needs no database.
  const db = openDatabase<AdminTables>({ connectionString: databaseUrl });
  const output = new Output(host.stdout, host.stderr);
  try {
    await createProgram({ db, databaseUrl, output }, host).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help or its message.
    if (error instanceof CommanderError) return error.exitCode;
    // A reader such as `head` closed the pipe.
    if (getErrorCode(error) === 'EPIPE') return 0;
    output.printDiagnostic(`error: ${describeError(error)}`);
    return 1;
  } finally {
    await db.destroy();
  }
}

function createProgram(context: AdminContext, { stdout, stderr }: Host): Command {
  const program = new Command('npm run admin --')
    .description('Administers the database at ADMIN_DATABASE_URL, or else at DATABASE_URL.')
    .configureOutput({
      writeOut: (text) => stdout.write(text),
      writeErr: (text) => stderr.write(text),
    })
    .helpCommand(false)
    .exitOverride()
    .hook('preAction', () => {
      if (/^postgres(ql)?:\/\//.test(context.databaseUrl)) return;
      throw new CommandError(
        'set ADMIN_DATABASE_URL or DATABASE_URL to a postgres:// URL, in the environment or in .env',
      );
    });

  addDeploymentCommands(program.commandsGroup('Deployment:'), context);
  addCatalogCommands(program.commandsGroup('Catalog:'), context);
  addStoreCommands(program.commandsGroup('Stores:'), context);
  addBalanceCommands(program.commandsGroup('Balances:'), context);
  addSaleCommands(program.commandsGroup('Sales:'), context);
  addReportCommands(program.commandsGroup('Reports:'), context);
  addNotificationCommands(program.commandsGroup('Notifications:'), context);
  addDeletionCommands(program.commandsGroup('Deletion requests:'), context);
  return program;
}
