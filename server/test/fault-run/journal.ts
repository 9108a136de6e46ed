/** What the clients, the gateway and the administrator did, recorded outside the database. */
export function createJournal() {
  const eventCounts = {};
  return {
    // Keyed by client reference.
    plannedSales: new Map(),
    acceptedSaleIds: new Map(),
    submissions: new Map(),
    deliveries: new Set(),
    reversals: new Set(),
    lateCharges: new Set(),

    // Of { storeIndex, amount }.
    credits: [],
    payouts: [],

    unexpectedResponses: [],
    eventCounts,
    countEvent(name, count = 1) {
      eventCounts[name] = (eventCounts[name] ?? 0) + count;
    },
  };
}
