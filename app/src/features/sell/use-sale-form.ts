import { getOperatorKind, type SaleType } from '@pos/contract/sale-rules';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useAccount } from '../access/account';
import { useCatalogQuery } from '../catalog/queries';
import type { Order } from '../sales/sale-description';
import { createOrderSchema, type SaleFormValues } from './order-schema';
import { useSaleDraft, type BillDetails } from './sale-draft';

export type SaleForm = ReturnType<typeof useSaleForm>;

export function useSaleForm(type: SaleType) {
  const draft = useSaleDraft();
  const { locale } = useAccount().deployment;
  const catalogQuery = useCatalogQuery();
  const operators = (catalogQuery.data?.operators ?? []).filter(
    ({ kind, packages }) =>
      kind === getOperatorKind(type) && (type !== 'package' || packages.length > 0),
  );

  const form = useSchemaForm(draft.getFormValues(type), (values) =>
    createOrderSchema(type, values, operators, locale),
  );
  const operatorId = useWatch({ control: form.control, name: 'operatorId' });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.setFormValues(type, values),
      }),
    [form, draft, type],
  );

  function setValues(values: Partial<SaleFormValues>): void {
    for (const [name, value] of Object.entries(values) as [keyof SaleFormValues, string][]) {
      form.setValue(name, value);
      form.clearErrors(name);
    }
  }

  function openConfirm(order: Order, bill?: BillDetails): void {
    draft.setConfirmation({ order, bill });
    router.navigate('/sell/confirm');
  }

  const operator = operators.find(({ id }) => id === operatorId);
  return { type, form, catalogQuery, operators, operator, setValues, openConfirm };
}
