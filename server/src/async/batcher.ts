const MAX_BATCH_SIZE = 200;

interface QueuedCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Turns `runBatch`, which returns one output per input, into a function of a single input. A call
 * runs at once if no batch is running, and otherwise joins the next, so batching adds no idle wait.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: QueuedCall<Input, Output>[] = [];
  let isRunning = false;

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (queue.length > 0) {
      const calls = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const outputs = await runBatch(calls.map((call) => call.input));
        outputs.forEach((output, index) => calls[index]?.resolve(output));
      } catch (error) {
        calls.forEach((call) => call.reject(error));
      }
    }
    isRunning = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isRunning) void drainQueue();
    });
}
