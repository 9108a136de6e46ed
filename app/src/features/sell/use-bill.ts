import { parseBillBarcode } from '@pos/contract/barcode';
import { isLessThan, type Money } from '@pos/contract/money';
import { formatReference } from '@pos/contract/reference';
import { BillSchema } from '@pos/contract/schemas/catalog';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { parseResponse } from '../../api/client';
import { useServices } from '../../services';
import type { KnownBill } from './sale-draft';
import type { SaleForm } from './use-sale-form';

function isBillOf(bill: KnownBill, operatorId: string, target: string): boolean {
  return bill.target === target && (bill.operatorId ?? operatorId) === operatorId;
}

/** Fills the payment form from a barcode or from the biller's answer. */
export function useBill({ form, setValues, openConfirm }: SaleForm) {
  const { slowApi, saleDraft } = useServices();
  const knownBill = useStore(saleDraft, (draft) => draft.knownBill);
  const setKnownBill = (newBill: KnownBill) => saleDraft.setState({ knownBill: newBill });
  const [operatorId, target] = useWatch({ control: form.control, name: ['operatorId', 'target'] });
  const bill = knownBill && isBillOf(knownBill, operatorId, target) ? knownBill : undefined;

  // One bill's amount must not stay in the form when the clerk moves on to another bill.
  const outdatedBill = bill ? null : knownBill;
  useEffect(() => {
    if (!outdatedBill) return;
    if (outdatedBill.amount === form.getValues('amount')) form.setValue('amount', '');
    saleDraft.setState({ knownBill: null });
  }, [form, saleDraft, outdatedBill]);

  const lookup = useMutation({
    mutationFn: (body: { operator_id: string; reference: string }) =>
      parseResponse(BillSchema, slowApi.POST('/v1/bill-lookups', { body })),
  });

  function parseOrShowError(code: string) {
    const barcode = parseBillBarcode(code);
    if (barcode.ok) return barcode.value;
    form.setError('target', { message: barcode.error });
    return undefined;
  }

  function applyBarcode(code: string): void {
    const barcode = parseOrShowError(code);
    if (!barcode) {
      form.setValue('target', code);
      return;
    }
    const { amount, dueDate } = barcode;
    const reference = formatReference(barcode.reference);
    const keptAmount = bill?.amount ? '' : form.getValues('amount');
    setValues({ target: reference, amount: amount ?? keptAmount });
    setKnownBill({ operatorId: null, target: reference, amount, holder: null, due_date: dueDate });
  }

  function fetchAmountDue(): void {
    const barcode = parseOrShowError(target);
    if (!barcode) return;
    lookup.mutate(
      { operator_id: operatorId, reference: barcode.reference },
      { onSuccess: (answer) => applyAnswer({ ...answer, operatorId, target }) },
    );
  }

  function applyAnswer(answer: KnownBill & { amount: Money }): void {
    if (!isBillOf(answer, form.getValues('operatorId'), form.getValues('target'))) return;
    setKnownBill(answer);
    if (!isLessThan('0.00', answer.amount)) return;
    setValues({ amount: answer.amount });
    void form.handleSubmit((order) => openConfirm(order, answer))();
  }

  const isNothingDue = !!bill?.amount && !isLessThan('0.00', bill.amount);
  return { bill, isNothingDue, target, lookup, applyBarcode, fetchAmountDue };
}
