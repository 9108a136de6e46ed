import type { Sale } from '@pos/contract/schemas/sales';
import type { TFunction } from 'i18next';

/** What a sale sells. A draft on the phone has these fields before the server knows it. */
export type Order = Pick<
  Sale,
  'type' | 'operator_id' | 'operator_name' | 'package_id' | 'package_name' | 'target' | 'amount'
>;

export function describeProduct(t: TFunction, order: Order): string {
  const parts = [t(`sale.types.${order.type}`), order.operator_name, order.package_name];
  return parts.filter(Boolean).join(' · ');
}

/** Why a sale failed or was reversed. */
export function describeReason(t: TFunction, sale: Sale): string | null {
  if (sale.failure_code === 'timed_out') return t('sale.timedOut');
  return sale.failure_reason ?? sale.reversal_reason;
}

/** A sale that failed and was not delivered later. */
export function isCorrectable(sale: Sale): boolean {
  return sale.status === 'failed' && !sale.late_status;
}
