import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Work that outlives a request. Failures are logged, and a shutdown waits for what is running. */
export class BackgroundTasks {
  readonly #logger: Logger;
  readonly #runningTasks = new Set<Promise<unknown>>();
  readonly #timers: NodeJS.Timeout[] = [];

  constructor(logger: Logger) {
    this.#logger = logger;
  }

  start(name: string, task: () => Promise<unknown>): void {
    const runningTask = task()
      .catch((error: unknown) => this.#logger.warn({ err: error, task: name }, 'task failed'))
      .finally(() => this.#runningTasks.delete(runningTask));
    this.#runningTasks.add(runningTask);
  }

  /** Starts `task` now and every `intervalMs`, except while its previous run is unfinished. */
  repeat(name: string, intervalMs: number, task: () => Promise<unknown>): void {
    let isRunning = false;
    const startIfIdle = () => {
      if (isRunning) return;
      isRunning = true;
      this.start(name, () => task().finally(() => (isRunning = false)));
    };
    startIfIdle();
    this.#timers.push(setInterval(startIfIdle, intervalMs));
  }

  /** Stops repeating, then waits up to `timeoutMs` for running tasks and those that they start. */
  async drain(timeoutMs: number): Promise<void> {
    this.#timers.forEach(clearInterval);
    await Promise.race([this.#waitUntilIdle(), sleep(timeoutMs, undefined, { ref: false })]);
  }

  async #waitUntilIdle(): Promise<void> {
    while (this.#runningTasks.size > 0) await Promise.all(this.#runningTasks);
  }
}
