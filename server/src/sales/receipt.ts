import { maskTarget } from '@pos/contract/sale-rules';
import type { Deployment } from '@pos/contract/schemas/accounts';
import type { Receipt, Sale } from '@pos/contract/schemas/sales';
import { getFormatters } from '../messages/formatters';
import { getMessages } from '../messages/messages';

export interface ReceiptIssuer {
  storeName: string;
  terminalId: string;
  deployment: Deployment;
}

/** Renders the receipt of a settled sale, in the deployment's language and time zone. */
export function renderReceipt(sale: Sale, issuer: ReceiptIssuer): Omit<Receipt, 'number'> {
  const { labels, saleTypes, saleStatuses } = getMessages(issuer.deployment.locale);
  const { formatMoney, formatDateTime } = getFormatters(issuer.deployment);

  const product = [saleTypes[sale.type], sale.operator_name, sale.package_name].filter(Boolean);
  const lines = [
    { label: labels.product, value: product.join(' · ') },
    {
      label: sale.type === 'payment' ? labels.reference : labels.phone,
      value: maskTarget(sale.target),
    },
    { label: labels.dateTime, value: formatDateTime(sale.created_at) },
    { label: labels.providerRef, value: sale.provider_ref ?? '' },
    { label: labels.reason, value: maskTargetIn(sale.failure_reason ?? '', sale.target) },
    { label: labels.terminal, value: issuer.terminalId },
    { label: labels.transactionId, value: sale.id },
  ].filter((line) => line.value !== '');

  const statusLabel = saleStatuses[sale.status];
  const formattedAmount = formatMoney(sale.amount);
  const renderedText = [
    issuer.storeName,
    `${labels.status}: ${statusLabel}`,
    `${labels.amount}: ${formattedAmount}`,
    ...lines.map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');

  return {
    rendered_text: renderedText,
    store_name: issuer.storeName,
    status: sale.status,
    status_label: statusLabel,
    formatted_amount: formattedAmount,
    lines,
  };
}

/** A provider's message may quote the customer's number. */
function maskTargetIn(text: string, target: string): string {
  return text.replaceAll(target, maskTarget(target));
}
