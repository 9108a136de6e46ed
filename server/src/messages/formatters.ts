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
  return {
    formatMoney: createMoneyFormatter(locale, currency),
    formatDateTime: (timestamp: string) => dateTimeFormat.format(new Date(timestamp)),
    toLocalDate: createLocalDateConverter(timeZone),
  };
}
