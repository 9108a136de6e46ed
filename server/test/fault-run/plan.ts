import { hash } from 'node:crypto';
import { v5 as generateUuidV5 } from 'uuid';
import { ADMIN_ACTIONS } from './administrator';
import { CLIENT_FAULTS } from './clients';
import { GARBAGE_RESPONSES, GATEWAY_FAULTS } from './faulty-gateway';
import { OUTAGES } from './outages';
import { SERVER_COUNT } from './server-cluster';

export const STORE_COUNT = 10;
const SALES_PER_ADMIN_ACTION = 125;

/** From the sample catalog. The rates are restated so that commission is computed independently. */
const PRODUCTS = [
  { type: 'topup', operatorCode: 'AURA', commissionRate: '0.055' },
  { type: 'payment', operatorCode: 'AGUA', commissionRate: '0.01' },
  {
    type: 'package',
    operatorCode: 'NOPAL',
    commissionRate: '0.07',
    packageCode: 'NOPAL-DATA',
    amount: '79.50',
  },
];

/**
 * Returns the steps of one round: sales, with every admin action and every outage among them. The
 * seed fixes the steps and their order. How they interleave is up to the scheduler.
 */
export function planRound(seed, roundIndex, saleCount) {
  const random = createRandom(`${seed}:${roundIndex}`);
  const steps = Array.from({ length: saleCount }, () => planSale(random));

  for (const action of ADMIN_ACTIONS) {
    for (let count = 0; count < saleCount / SALES_PER_ADMIN_ACTION; count += 1) {
      steps.splice(random.pickIndex(steps.length), 0, planAdminAction(random, action));
    }
  }
  // An outage starts in the first half of the round, so that it always has sales to interrupt.
  for (const outage of OUTAGES) {
    steps.splice(random.pickIndex(saleCount / 2), 0, planOutage(random, outage));
  }
  return steps;
}

function planSale(random) {
  return {
    kind: 'sale',
    clientRef: random.generateUuid(),
    storeIndex: random.pickIndex(STORE_COUNT),
    serverIndex: random.pickIndex(SERVER_COUNT),
    target: String(random.pickInteger(2_225_000_000, 2_225_999_999)),
    amount: random.pickAmount(20, 500),
    ...random.pickItem(PRODUCTS),
    clientFault: random.pickBoolean(0.15) ? random.pickItem(CLIENT_FAULTS) : 'none',
    gatewayFault: random.pickBoolean(0.25) ? random.pickItem(GATEWAY_FAULTS) : 'none',
    isDeliverable: random.pickBoolean(0.9),
    garbageResponse: random.pickItem(GARBAGE_RESPONSES),
    /** How long after the deadline a late answer comes. The shortest delays race with the refund. */
    lateDelayMs: random.pickInteger(0, 2000),
  };
}

function planAdminAction(random, action) {
  return {
    kind: 'admin',
    action,
    storeIndex: random.pickIndex(STORE_COUNT),
    amount: random.pickAmount(1000, 20_000),
    reference: random.generateUuid(),
  };
}

function planOutage(random, outage) {
  return {
    kind: 'outage',
    outage,
    serverIndex: random.pickIndex(SERVER_COUNT),
    durationMs: random.pickInteger(200, 800),
  };
}

function createRandom(seed) {
  let drawCount = 0;
  const getNextInput = () => `${seed}:${(drawCount += 1)}`;
  const pickFraction = () => hash('sha256', getNextInput(), 'buffer').readUInt32BE() / 2 ** 32;
  const pickIndex = (length) => Math.floor(pickFraction() * length);
  const pickInteger = (min, max) => min + pickIndex(max - min + 1);
  return {
    pickIndex,
    pickInteger,
    pickBoolean: (probability) => pickFraction() < probability,
    pickItem: (items) => items[pickIndex(items.length)],
    pickAmount: (min, max) => (pickInteger(min * 100, max * 100) / 100).toFixed(2),
    generateUuid: () => generateUuidV5(getNextInput(), generateUuidV5.URL),
  };
}
