import { formatTarget } from '@pos/contract/sale-rules';
import { router } from 'expo-router';
import * as v from 'valibot';
import { useServices } from '../../services';
import { useAccount } from '../access/account';
import { getCatalogQuery } from '../catalog/queries';
import type { Order } from '../sales/sale-description';
import { createOrderSchema, type SaleFormValues } from './order-schema';
import { resetDraft } from './sale-draft';

export function toFormValues(order: Order, locale: string): SaleFormValues {
  const target = formatTarget(order.type, order.target, locale);
  return {
    operatorId: order.operator_id,
    packageId: order.package_id ?? '',
    target,
    repeatedTarget: target,
    amount: order.amount,
  };
}

export function useSellAgain() {
  const services = useServices();
  const { locale } = useAccount().deployment;

  /** Opens the order's form, filled in. */
  function editOrder(order: Order): void {
    resetDraft(services.saleDraft, order.type, toFormValues(order, locale));
    router.push(`/sell/${order.type}`);
  }

  /** Opens Confirm for the order, or its form if the catalog no longer allows it as it is. */
  function repeatOrder(order: Order): void {
    const catalog = services.queryClient.getQueryData(getCatalogQuery(services).queryKey);
    const values = toFormValues(order, locale);
    const result = v.safeParse(
      createOrderSchema(order.type, values, catalog?.operators ?? [], locale),
      values,
    );
    if (result.success) {
      services.saleDraft.setState({ confirmation: { order: result.output } });
      router.push('/sell/confirm');
    } else {
      editOrder(order);
    }
  }

  return { editOrder, repeatOrder };
}
