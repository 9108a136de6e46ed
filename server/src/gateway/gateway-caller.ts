import { runWithTimeout } from '../async/timeout';
import type { Metrics } from '../metrics';
import { RequestNotSentError, type Gateway } from './gateway';

/** Each kind of call has its own capacity, so that hung calls of one kind starve no other. */
const CALL_LIMITS = {
  submit: { timeoutMs: 120_000, maxConcurrency: 10_000 },
  status: { timeoutMs: 120_000, maxConcurrency: 4000 },
  /** The last status check before a refund. */
  final_status: { timeoutMs: 10_000, maxConcurrency: 2000 },
  /** A clerk is waiting: a bill look-up, an operator balance or Check status. */
  inquiry: { timeoutMs: 20_000, maxConcurrency: 1000 },
};

export type GatewayOperation = keyof typeof CALL_LIMITS;

/** Applies timeouts, concurrency limits and metrics to every call of the gateway. */
export class GatewayCaller {
  readonly #gateway: Gateway;
  readonly #metrics: Metrics;
  readonly #activeCallCounts = { submit: 0, status: 0, final_status: 0, inquiry: 0 };

  constructor(gateway: Gateway, metrics: Metrics) {
    this.#gateway = gateway;
    this.#metrics = metrics;
  }

  getFreeCapacity(operation: GatewayOperation): number {
    return CALL_LIMITS[operation].maxConcurrency - this.#activeCallCounts[operation];
  }

  async call<Result>(
    operation: GatewayOperation,
    sendRequest: (gateway: Gateway, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { timeoutMs, maxConcurrency } = CALL_LIMITS[operation];
    if (this.getFreeCapacity(operation) <= 0) {
      throw new RequestNotSentError(`${maxConcurrency} ${operation} calls are already in progress`);
    }
    const stopTimer = this.#metrics.gatewayLatency.startTimer();
    let result = 'error';
    this.#activeCallCounts[operation] += 1;
    try {
      const reply = await runWithTimeout(timeoutMs, (signal) => sendRequest(this.#gateway, signal));
      result = 'ok';
      return reply;
    } finally {
      this.#activeCallCounts[operation] -= 1;
      stopTimer({ operation, result });
    }
  }
}
