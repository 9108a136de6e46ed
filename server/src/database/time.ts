import type { LocalDate } from '@pos/contract/dates';
import { sql, type RawBuilder } from 'kysely';

/** The database's clock plus `offsetMs`. Every deadline uses that one clock. */
export function getDatabaseTime(offsetMs = 0): RawBuilder<string> {
  return sql`now() + ${offsetMs} * interval '1 ms'`;
}

export function getStartOfDay(date: LocalDate, timeZone: string): RawBuilder<string> {
  return sql`(${date}::timestamp at time zone ${timeZone})`;
}

/** The first instant after `date`, for use as an exclusive bound. */
export function getEndOfDay(date: LocalDate, timeZone: string): RawBuilder<string> {
  return sql`((${date}::date + 1)::timestamp at time zone ${timeZone})`;
}

/** Formats a timestamp column as `YYYY-MM-DD HH:MM:SS` in `timeZone`. */
export function formatLocalTime(column: string, timeZone: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`;
}
