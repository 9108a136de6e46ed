import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import { openDatabase } from './database';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Applies pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const db = openDatabase({ connectionString });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  await db.destroy();
  if (error) throw error as Error;
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const source = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(source).execute(db);
      },
    };
  }
  return migrations;
}
