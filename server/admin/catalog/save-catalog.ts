import { sql } from 'kysely';
import pg from 'pg';
import { describeError, LineError } from '../errors';
import type { AdminDatabase } from '../tables';
import type { CatalogFile, OperatorRow, PackageRow } from './catalog-file';

/** Upserts every row in one transaction. Operators go first, so the file's order does not matter. */
export async function saveCatalog(db: AdminDatabase, file: CatalogFile): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const row of file.operators) await saveOperator(transaction, row);
    for (const row of file.packages) await savePackage(transaction, row);
  });
}

async function saveOperator(db: AdminDatabase, row: OperatorRow): Promise<void> {
  checkLetterCase(row, await findOperator(db, row.values.code));
  await db
    .insertInto('operators')
    .values(row.values)
    .onConflict((conflict) => conflict.column('code').doUpdateSet(row.values))
    .execute()
    .catch(attributeViolationTo(row.lineNumber));
}

async function savePackage(db: AdminDatabase, row: PackageRow): Promise<void> {
  const { lineNumber, operatorCode, values } = row;
  const operator = await findOperator(db, operatorCode);
  if (operator?.kind !== 'mobile') {
    throw new LineError(
      lineNumber,
      `operator_code '${operatorCode}' is not a mobile operator in the file or the catalog`,
    );
  }
  const storedPackage = await db
    .selectFrom('packages')
    .select('code')
    .where('operator_id', '=', operator.id)
    .where(matchCodeInAnyCase(values.code))
    .executeTakeFirst();
  checkLetterCase(row, storedPackage);
  await db
    .insertInto('packages')
    .values({ ...values, operator_id: operator.id })
    .onConflict((conflict) => conflict.columns(['operator_id', 'code']).doUpdateSet(values))
    .execute()
    .catch(attributeViolationTo(lineNumber));
}

function findOperator(db: AdminDatabase, code: string) {
  return db
    .selectFrom('operators')
    .select(['id', 'code', 'kind'])
    .where(matchCodeInAnyCase(code))
    .executeTakeFirst();
}

function matchCodeInAnyCase(code: string) {
  return sql<boolean>`upper(code) = upper(${code})`;
}

/** The gateway receives a code as it is spelled, so `aura` may neither replace nor join `AURA`. */
function checkLetterCase(row: OperatorRow | PackageRow, storedProduct?: { code: string }): void {
  if (!storedProduct || storedProduct.code === row.values.code) return;
  throw new LineError(
    row.lineNumber,
    `code '${row.values.code}' is spelled '${storedProduct.code}' in the catalog`,
  );
}

/** Returns a rejection handler that reports a violated constraint at `lineNumber`. */
function attributeViolationTo(lineNumber: number) {
  return (error: unknown): never => {
    const isViolation = error instanceof pg.DatabaseError && error.constraint !== undefined;
    throw isViolation ? new LineError(lineNumber, describeError(error)) : error;
  };
}
