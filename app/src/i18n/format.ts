import { createLocalDateConverter, type LocalDate } from '@pos/contract/dates';
import { getRegion } from '@pos/contract/locale';
import { createMoneyFormatter } from '@pos/contract/money';
import { formatTarget, type SaleType } from '@pos/contract/sale-rules';
import type { Deployment } from '@pos/contract/schemas/accounts';
import type { Period } from '@pos/contract/schemas/reports';

export type Formatters = ReturnType<typeof createFormatters>;

/** Words follow the app's `language`. Numbers and the time zone follow the deployment. */
export function createFormatters(
  language: string,
  { locale, currency, time_zone: timeZone }: Pick<Deployment, 'locale' | 'currency' | 'time_zone'>,
  today: LocalDate,
) {
  function createDateFormatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (isoText) => {
      dateFormat ??= new Intl.DateTimeFormat(`${language}-${getRegion(locale)}`, options);
      return dateFormat.format(new Date(isoText));
    };
  }

  const time = { hour: 'numeric', minute: '2-digit' } as const;
  const day = { day: 'numeric', month: 'short' } as const;
  const toLocalDate = createLocalDateConverter(timeZone);
  const formatTime = createDateFormatter({ timeZone, ...time });
  const formatDayAndTime = createDateFormatter({ timeZone, ...day, ...time });
  const formatDateTime = createDateFormatter({ timeZone, year: 'numeric', ...day, ...time });
  // A LocalDate parses as midnight in UTC.
  const formatDay = createDateFormatter({ timeZone: 'UTC', ...day });
  const formatDate = createDateFormatter({ timeZone: 'UTC', year: 'numeric', ...day });

  return {
    today,
    formatMoney: createMoneyFormatter(locale, currency),
    formatTime,
    formatDateTime,
    formatDay,
    formatDate,
    formatWeekday: createDateFormatter({ timeZone: 'UTC', weekday: 'narrow' }),
    formatPeriod: ({ from, to }: Period) =>
      from === to ? formatDate(to) : `${formatDay(from)} – ${formatDate(to)}`,

    /** Gives only as much of the date as differs from today's. */
    formatRecentTime: (timestamp: string) => {
      const date = toLocalDate(new Date(timestamp));
      if (date === today) return formatTime(timestamp);
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return isThisYear ? formatDayAndTime(timestamp) : formatDateTime(timestamp);
    },

    formatTarget: (sale: { type: SaleType; target: string }) =>
      formatTarget(sale.type, sale.target, locale),
  };
}
