import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createMetrics } from '../metrics';
import { GatewayCaller } from './gateway-caller';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createCallerOfSlowProvider() {
  const getSaleStatus = (client_ref) =>
    new Promise((resolve) => setTimeout(resolve, 60_000, { client_ref, status: 'CONFIRMED' }));
  return new GatewayCaller({ getSaleStatus }, createMetrics());
}

async function getOutcomes(...calls) {
  const outcomes = calls.map((call) =>
    call.then(
      (reply) => reply.status,
      (error) => error.name,
    ),
  );
  await vi.runAllTimersAsync();
  return Promise.all(outcomes);
}

it('waits a minute for only one of the overlapping checks of a sale', async () => {
  const caller = createCallerOfSlowProvider();
  expect(await getOutcomes(caller.pollSaleStatus('A'), caller.pollSaleStatus('A'))).toEqual([
    'CONFIRMED',
    'TimeoutError',
  ]);
});

it('gives up early on the final check of a provider that has never answered', async () => {
  const caller = createCallerOfSlowProvider();
  expect(await getOutcomes(caller.getFinalSaleStatus('A'))).toEqual(['TimeoutError']);
});

it('waits for the final check of a provider that has answered slowly', async () => {
  const caller = createCallerOfSlowProvider();
  await getOutcomes(caller.pollSaleStatus('A'));
  expect(await getOutcomes(caller.getFinalSaleStatus('B'))).toEqual(['CONFIRMED']);
});

it('rejects an undecided reply for another client_ref', async () => {
  const getSaleStatus = async () => ({ client_ref: 'B', status: 'UNKNOWN' });
  const caller = new GatewayCaller({ getSaleStatus }, createMetrics());
  await expect(caller.pollSaleStatus('A')).rejects.toThrow('client_ref B, not A');
});
