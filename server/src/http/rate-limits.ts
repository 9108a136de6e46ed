import type { ProblemCode } from '@pos/contract/problems';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from './problem';

export const STORE_REQUESTS_PER_MINUTE = 12_000;
/** Generous, because many stores share one carrier address. */
export const ADDRESS_FAILURES_PER_10_MINUTES = 300;

const FAILED_GUESSES = new Set<ProblemCode>([
  'terminal_not_authorized',
  'wrong_pin',
  'wrong_code',
  'locked',
  'new_device_blocked',
]);

/** Request limits, counted by each process for itself. */
export class RateLimits {
  readonly #storeRequests = new RateLimiterMemory({
    points: STORE_REQUESTS_PER_MINUTE,
    duration: 60,
  });
  readonly #addressFailures = new RateLimiterMemory({
    points: ADDRESS_FAILURES_PER_10_MINUTES,
    duration: 600,
  });

  async countStoreRequest(storeId: string): Promise<void> {
    const usage = await this.#storeRequests.penalty(storeId);
    if (usage.consumedPoints > STORE_REQUESTS_PER_MINUTE) throw createRateLimitError(usage);
  }

  async refundStoreRequests(storeId: string, requestCount: number): Promise<void> {
    await this.#storeRequests.reward(storeId, requestCount);
  }

  /** Runs an unknown device's `attempt`, unless its address has had too many failed guesses. */
  async limitFailures<Result>(address: string, attempt: () => Promise<Result>): Promise<Result> {
    const usage = await this.#addressFailures.get(address);
    if (usage?.remainingPoints === 0) throw createRateLimitError(usage);
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof ProblemError && FAILED_GUESSES.has(error.problem.code)) {
        await this.#addressFailures.penalty(address);
      }
      throw error;
    }
  }
}

function createRateLimitError(usage: RateLimiterRes): ProblemError {
  return new ProblemError('rate_limited', {
    retry_after_seconds: Math.ceil(usage.msBeforeNext / 1000),
  });
}
