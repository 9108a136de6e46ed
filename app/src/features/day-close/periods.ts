import { addDays, type LocalDate } from '@pos/contract/dates';
import type { Period } from '@pos/contract/schemas/reports';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export function getStartOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

/** The day, the week from Monday to Sunday, or the month that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate): Period {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week': {
      const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
      return { from: addDays(date, -daysSinceMonday), to: addDays(date, 6 - daysSinceMonday) };
    }
    case 'month': {
      const from = getStartOfMonth(date);
      const startOfNextMonth = getStartOfMonth(addDays(from, 31));
      return { from, to: addDays(startOfNextMonth, -1) };
    }
  }
}
