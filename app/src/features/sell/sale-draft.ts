import type { Money } from '@pos/contract/money';
import type { SaleType } from '@pos/contract/sale-rules';
import type { Bill } from '@pos/contract/schemas/catalog';
import { createStore, type StoreApi } from 'zustand';
import type { Order } from '../sales/sale-description';
import { EMPTY_SALE_FORM, type SaleFormValues } from './order-schema';

/** What a barcode or the biller said, and the form values that it was said about. */
export interface KnownBill extends Pick<Bill, 'holder' | 'due_date'> {
  amount: Money | null;
  target: string;
  /** Null for a barcode, which holds for whichever biller is picked. */
  operatorId: string | null;
}

export interface Confirmation {
  order: Order;
  bill?: KnownBill;
}

/** The sales being entered. They outlive their forms and an expired session, but not a restart. */
interface SaleDraft extends Record<SaleType, SaleFormValues> {
  knownBill: KnownBill | null;
  /** Confirm takes its order from here and not from a URL, so that a link cannot prepare a sale. */
  confirmation: Confirmation | null;
}

export type SaleDraftStore = StoreApi<SaleDraft>;

export function createSaleDraft(): SaleDraftStore {
  return createStore<SaleDraft>(() => ({
    topup: EMPTY_SALE_FORM,
    package: EMPTY_SALE_FORM,
    payment: EMPTY_SALE_FORM,
    knownBill: null,
    confirmation: null,
  }));
}

/** Starts the form of `type` over, with `values`. */
export function resetDraft(store: SaleDraftStore, type: SaleType, values = EMPTY_SALE_FORM): void {
  store.setState({ [type]: values, confirmation: null });
  if (type === 'payment') store.setState({ knownBill: null });
}
