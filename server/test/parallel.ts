export function runInParallel(callCount, call) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => call(index)));
}

/** Counts responses by problem code, or by HTTP status where they succeeded. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
