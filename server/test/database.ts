import { createTemporaryDatabase, queryDatabase } from '../../dev/local-database';
import { SAMPLE_CATALOG_SQL } from '../../dev/seed';
import { migrateDatabase } from '../src/database/migrate';

/** Creates a migrated database with the sample catalog. `query` runs as its owner. */
export async function createTestDatabase({ hasCatalog = true } = {}) {
  const { url, drop } = await createTemporaryDatabase();
  await migrateDatabase(url);
  if (hasCatalog) await queryDatabase(url, SAMPLE_CATALOG_SQL);

  const query = (text, ...values) => queryDatabase(url, text, values);
  const queryValue = async (text, ...values) => Object.values((await query(text, ...values))[0])[0];
  const products = await query(
    'select code, id from operators union select code, id from packages',
  );

  return {
    url,
    drop,
    query,
    queryValue,
    /** Operator and package IDs by code. */
    productIds: Object.fromEntries(products.map(({ code, id }) => [code, id])),

    async authorizeTerminal({ balance = '100.00', email = null } = {}) {
      const terminalId = await queryValue('select authorize_terminal(null, $1)', email);
      if (balance !== '0.00') await query('select credit_balance($1, $2, $1)', terminalId, balance);
      return terminalId;
    },

    /** Moves a sale into the past by `interval`, and makes its status check due. */
    ageSale: (saleId, interval) =>
      query(
        `with attempt as (update gateway_attempts set next_check_at = now() where transaction_id = $1)
         update transactions set created_at = created_at - $2::interval,
           confirmed_at = confirmed_at - $2::interval, failed_at = failed_at - $2::interval
         where id = $1`,
        saleId,
        interval,
      ),
  };
}
