import { isDeepStrictEqual } from 'node:util';
import Big from 'big.js';

const MAX_EXAMPLE_COUNT = 3;

const SELECT_SALES = `
  select sale.id, sale.client_ref, sale.status, sale.amount,
    coalesce(charge.amount, 0.00) as charged_amount,
    receipts.number is not null as has_receipt,
    late.transaction_id is not null as is_late,
    late.transaction_id is not null and late.charged_at is null as is_awaiting_charge
  from transactions as sale
  left join receipts on receipts.transaction_id = sale.id
  left join admin_late_confirmations as late on late.transaction_id = sale.id
  left join (
    select transaction_id, -sum(amount) as amount from ledger_entries group by transaction_id
  ) as charge on charge.transaction_id = sale.id`;

const SELECT_BALANCES_UNLIKE_LEDGER = `
  select store_id, balances.amount, sum(entry.amount) as ledger_total
  from balances left join ledger_entries as entry using (store_id)
  group by store_id, balances.amount
  having balances.amount <> coalesce(sum(entry.amount), 0)`;

const SELECT_RUNNING_TOTALS = `
  select * from (
    select *, sum(amount) over (partition by store_id order by id) as running_total
    from ledger_entries
  ) as entry`;

/** Returns the count and a few examples of each kind of violation. An empty object means none. */
export async function findViolations(system) {
  const { database, journal } = system;
  const sales = await database.query(SELECT_SALES);
  const violations = {
    balanceDiffersFromLedger: await database.query(SELECT_BALANCES_UNLIKE_LEDGER),
    wrongBalanceAfter: await database.query(
      `${SELECT_RUNNING_TOTALS} where running_total <> balance_after`,
    ),
    negativeBalance: await database.query(`${SELECT_RUNNING_TOTALS} where running_total < 0`),
    totalsDifferFromJournal: await findWrongTotals(system, sales),
    ...findSaleViolations(journal, sales),
    ...findSubmissionViolations(journal),
    unexpectedResponse: journal.unexpectedResponses,
  };
  return Object.fromEntries(
    Object.entries(violations)
      .filter(([, cases]) => cases.length > 0)
      .map(([name, cases]) => [
        name,
        { count: cases.length, examples: cases.slice(0, MAX_EXAMPLE_COUNT) },
      ]),
  );
}

function findSaleViolations({ acceptedSaleIds, deliveries, reversals }, sales) {
  const storedIds = new Set(sales.map((sale) => sale.id));
  const deliveredSales = sales.filter((sale) => deliveries.has(sale.client_ref));
  const undeliveredSales = sales.filter((sale) => !deliveries.has(sale.client_ref));
  return {
    acceptedButNotStored: [...acceptedSaleIds.values()].filter((id) => !storedIds.has(id)),
    storedButNotAccepted: sales.filter((sale) => acceptedSaleIds.get(sale.client_ref) !== sale.id),
    stillPending: sales.filter((sale) => sale.status === 'pending'),
    missingReceipt: sales.filter((sale) => !sale.has_receipt),
    confirmedButNotDelivered: undeliveredSales.filter(
      (sale) => ['confirmed', 'reversed'].includes(sale.status) || sale.is_late,
    ),
    chargedButNotDelivered: undeliveredSales.filter((sale) => sale.charged_amount !== '0.00'),
    deliveredButNeitherChargedNorListed: deliveredSales
      .filter((sale) => !reversals.has(sale.client_ref))
      .filter((sale) => sale.charged_amount !== sale.amount && !sale.is_awaiting_charge),
  };
}

function findSubmissionViolations({ submissions, plannedSales, acceptedSaleIds }) {
  const submissionsBySale = [...submissions.values()];
  const allSubmissions = submissionsBySale.flat();

  function isAsOrdered({ client_ref, operator_code, package_code, target, amount }) {
    const sale = plannedSales.get(client_ref);
    return isDeepStrictEqual(
      [operator_code, package_code, target, amount],
      [sale.operatorCode, sale.packageCode, sale.target, sale.amount],
    );
  }

  return {
    submittedTwice: submissionsBySale.filter((saleSubmissions) => saleSubmissions.length > 1),
    submittedButNotAccepted: allSubmissions.filter((each) => !acceptedSaleIds.has(each.client_ref)),
    submissionDiffersFromOrder: allSubmissions.filter((each) => !isAsOrdered(each)),
  };
}

async function findWrongTotals({ database, journal, stores }, sales) {
  const lateRefs = new Set(sales.filter((sale) => sale.is_late).map((sale) => sale.client_ref));
  const wrongTotals = [];
  for (const [storeIndex, store] of stores.entries()) {
    const expected = computeTotals(journal, storeIndex, lateRefs);
    const [actual] = await database.query(
      'select balance, commission_earned, commission_paid from admin_stores where id = $1',
      store.id,
    );
    if (!isDeepStrictEqual(actual, expected)) wrongTotals.push({ storeIndex, actual, expected });
  }
  return wrongTotals;
}

/**
 * Computes a store's totals without the ledger, the sales' statuses or the server's arithmetic. Only
 * `lateRefs` comes from the database, since a race decides whether a confirmation is late.
 */
function computeTotals(journal, storeIndex, lateRefs) {
  const isOfStore = (item) => item.storeIndex === storeIndex;
  const getSales = (clientRefs) =>
    [...clientRefs].map((clientRef) => journal.plannedSales.get(clientRef)).filter(isOfStore);

  const completedSales = getSales(journal.deliveries).filter(
    ({ clientRef }) => !lateRefs.has(clientRef) && !journal.reversals.has(clientRef),
  );
  const commissions = completedSales.map((sale) => ({
    amount: new Big(sale.amount).times(sale.commissionRate).round(2, Big.roundHalfUp),
  }));
  const paidCommission = sumAmounts(journal.payouts.filter(isOfStore));
  const balance = sumAmounts(journal.credits.filter(isOfStore))
    .plus(paidCommission)
    .minus(sumAmounts(completedSales))
    .minus(sumAmounts(getSales(journal.lateCharges)));

  return {
    balance: balance.toFixed(2),
    commission_earned: sumAmounts(commissions).toFixed(2),
    commission_paid: paidCommission.toFixed(2),
  };
}

function sumAmounts(items) {
  return items.reduce((total, { amount }) => total.plus(amount), new Big(0));
}
