import { createLocalDateConverter } from '@pos/contract/dates';
import { createMoneyFormatter } from '@pos/contract/money';
import type { Deployment } from '@pos/contract/schemas/accounts';

type Formatters = ReturnType<typeof createFormatters>;

const formattersByDeployment = new WeakMap<Deployment, Formatters>();

export function getFormatters(deployment: Deployment): Formatters {
  const formatters = formattersByDeployment.get(deployment) ?? createFormatters(deployment);
  formattersByDeployment.set(deployment, formatters);
  return formatters;
}

function createFormatters({ locale, currency, time_zone: timeZone }: Deployment) {
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  // The format shows no seconds, and consecutive receipts mostly share their minute.
  let latest = { minute: NaN, text: '' };
  function formatDateTime(timestamp: string): string {
    const date = new Date(timestamp);
    const minute = Math.floor(date.getTime() / 60_000);
    if (minute !== latest.minute) latest = { minute, text: dateTimeFormat.format(date) };
    return latest.text;
  }

  return {
    formatMoney: createMoneyFormatter(locale, currency),
    formatDateTime,
    toLocalDate: createLocalDateConverter(timeZone),
  };
}
