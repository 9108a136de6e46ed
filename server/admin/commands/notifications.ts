import { Argument, type Command } from 'commander';
import type { AdminContext } from '../context';
import { getStore } from '../queries';
import { TERMINAL_ID_ARGUMENT } from './arguments';

const TITLE_ARGUMENT = new Argument('<title>', 'the heading, in quotes if it has spaces');
const BODY_ARGUMENT = new Argument('<body>', 'the message, as plain text');

export function addNotificationCommands(program: Command, { db, output }: AdminContext): void {
  program
    .command('notice')
    .description('send a notice to one store')
    .addArgument(TERMINAL_ID_ARGUMENT)
    .addArgument(TITLE_ARGUMENT)
    .addArgument(BODY_ARGUMENT)
    .action(async (terminalId: string, title: string, body: string) => {
      const store = await getStore(db, terminalId);
      await db
        .insertInto('notifications')
        .values({ store_id: store.id, title, body, kind: 'notice' })
        .execute();
      await output.printLines(`Sent the notice to ${terminalId}.`);
    });

  program
    .command('announce')
    .description('send an announcement to every store')
    .addArgument(TITLE_ARGUMENT)
    .addArgument(BODY_ARGUMENT)
    .action(async (title: string, body: string) => {
      await db
        .insertInto('notifications')
        .values({ store_id: null, title, body, kind: 'announcement' })
        .execute();
      await output.printLines('Sent the announcement to every store.');
    });
}
