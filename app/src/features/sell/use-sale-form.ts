import { getOperatorKind, type SaleType } from '@pos/contract/sale-rules';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { useAccount } from '../access/account';
import { useCatalogQuery } from '../catalog/queries';
import type { Order } from '../sales/sale-description';
import { createOrderSchema, type SaleFormValues } from './order-schema';
import type { KnownBill } from './sale-draft';

export type SaleForm = ReturnType<typeof useSaleForm>;

export function useSaleForm(type: SaleType) {
  const { saleDraft } = useServices();
  const { locale } = useAccount().deployment;
  const catalogQuery = useCatalogQuery();
  const operators = (catalogQuery.data?.operators ?? []).filter(
    ({ kind, packages }) =>
      kind === getOperatorKind(type) && (type !== 'package' || packages.length > 0),
  );

  const form = useSchemaForm(saleDraft.getState()[type], (values) =>
    createOrderSchema(type, values, operators, locale),
  );
  const operatorId = useWatch({ control: form.control, name: 'operatorId' });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saleDraft.setState({ [type]: { ...values } }),
      }),
    [form, saleDraft, type],
  );

  function setValues(values: Partial<SaleFormValues>): void {
    for (const [name, value] of Object.entries(values) as [keyof SaleFormValues, string][]) {
      form.setValue(name, value);
      form.clearErrors(name);
    }
  }

  function openConfirm(order: Order, bill?: KnownBill): void {
    saleDraft.setState({ confirmation: { order, bill } });
    router.navigate('/sell/confirm');
  }

  const operator = operators.find(({ id }) => id === operatorId);
  return { type, form, catalogQuery, operators, operator, setValues, openConfirm };
}
