import { createLocalDateConverter, type LocalDate } from '@pos/contract/dates';
import { useMemo, useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Today in `timeZone`. The caller renders again at midnight. */
export function useToday(timeZone: string): LocalDate {
  const toLocalDate = useMemo(() => createLocalDateConverter(timeZone), [timeZone]);
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}
