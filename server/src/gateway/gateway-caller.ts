import type { GatewayReply } from '@pos/contract/schemas/gateway';
import { runWithTimeout } from '../async/timeout';
import type { Metrics } from '../metrics';
import { RequestNotSentError, type Gateway, type GatewaySale } from './gateway';

export const SUBMIT_TIMEOUT_MS = 120_000;

/** Each kind of call has its own capacity, so that hung calls of one kind starve no other. */
const CALL_LIMITS = {
  submit: { timeoutMs: SUBMIT_TIMEOUT_MS, maxConcurrency: 10_000 },
  long_status: { timeoutMs: 120_000, maxConcurrency: 2000 },
  status: { timeoutMs: 10_000, maxConcurrency: 4000 },
  /** The last status check before a refund. */
  final_status: { timeoutMs: 20_000, maxConcurrency: 2000 },
  /** A clerk is waiting: a bill look-up, an operator balance or Check status. */
  inquiry: { timeoutMs: 20_000, maxConcurrency: 1000 },
};

/** How long one slow status reply marks the provider as slow. */
const SLOW_PROVIDER_WINDOW_MS = 15 * 60_000;

export type GatewayOperation = keyof typeof CALL_LIMITS;

/** Applies timeouts, concurrency limits and metrics to every call of the gateway. */
export class GatewayCaller {
  readonly #gateway: Gateway;
  readonly #metrics: Metrics;
  readonly #activeCallCounts = {
    submit: 0,
    long_status: 0,
    status: 0,
    final_status: 0,
    inquiry: 0,
  };
  readonly #clientRefsWithLongCall = new Set<string>();
  #lastSlowReplyAtMs = 0;

  constructor(gateway: Gateway, metrics: Metrics) {
    this.#gateway = gateway;
    this.#metrics = metrics;
  }

  getFreeCapacity(operation: GatewayOperation): number {
    return CALL_LIMITS[operation].maxConcurrency - this.#activeCallCounts[operation];
  }

  async submitSale(sale: GatewaySale): Promise<GatewayReply> {
    const reply = await this.call('submit', (gateway, signal) => gateway.submitSale(sale, signal));
    return requireReplyFor(sale.client_ref, reply);
  }

  async getSaleStatus(
    clientRef: string,
    operation: GatewayOperation,
    timeoutMs?: number,
  ): Promise<GatewayReply> {
    const reply = await this.call(
      operation,
      (gateway, signal) => gateway.getSaleStatus(clientRef, signal),
      timeoutMs,
    );
    return requireReplyFor(clientRef, reply);
  }

  /**
   * A periodic status check. One call per sale waits long enough for a slow provider. Those made
   * meanwhile time out before the next is due, so a hung sale holds two calls at most.
   */
  async pollSaleStatus(clientRef: string): Promise<GatewayReply> {
    if (this.#clientRefsWithLongCall.has(clientRef) || this.getFreeCapacity('long_status') <= 0) {
      return this.getSaleStatus(clientRef, 'status');
    }
    this.#clientRefsWithLongCall.add(clientRef);
    try {
      const startMs = Date.now();
      const reply = await this.getSaleStatus(clientRef, 'long_status');
      if (Date.now() - startMs > CALL_LIMITS.status.timeoutMs) this.#lastSlowReplyAtMs = Date.now();
      return reply;
    } finally {
      this.#clientRefsWithLongCall.delete(clientRef);
    }
  }

  /** Waits for a provider that is known to be slow. A silent one delays the refund only briefly. */
  getFinalSaleStatus(clientRef: string): Promise<GatewayReply> {
    const isProviderSlow = Date.now() - this.#lastSlowReplyAtMs < SLOW_PROVIDER_WINDOW_MS;
    const { timeoutMs } = CALL_LIMITS[isProviderSlow ? 'long_status' : 'final_status'];
    return this.getSaleStatus(clientRef, 'final_status', timeoutMs);
  }

  async call<Result>(
    operation: GatewayOperation,
    sendRequest: (gateway: Gateway, signal: AbortSignal) => Promise<Result>,
    timeoutMs = CALL_LIMITS[operation].timeoutMs,
  ): Promise<Result> {
    const { maxConcurrency } = CALL_LIMITS[operation];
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

function requireReplyFor(clientRef: string, reply: GatewayReply): GatewayReply {
  if (reply.client_ref === clientRef) return reply;
  throw new Error(`gateway replied for client_ref ${reply.client_ref}, not ${clientRef}`);
}
