/** A calendar date in the deployment's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

export function isLocalDate(text: string): boolean {
  if (!/^[1-9]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const timestampMs = Date.parse(text);
  return !Number.isNaN(timestampMs) && new Date(timestampMs).toISOString().startsWith(text);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The number of days from `from` to `to`, both included. */
export function countDays(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** Creating an `Intl.DateTimeFormat` is slow, so callers keep the returned function. */
export function createLocalDateConverter(timeZone: string): (instant: Date) => LocalDate {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (instant) => dateFormat.format(instant).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}
