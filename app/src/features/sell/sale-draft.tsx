import type { SaleType } from '@pos/contract/sale-rules';
import type { Bill } from '@pos/contract/schemas/catalog';
import { createContext, use, useState, type ReactNode } from 'react';
import type { Order } from '../sales/sale-description';
import { EMPTY_SALE_FORM, type SaleFormValues } from './order-schema';

export type BillDetails = Pick<Bill, 'holder' | 'due_date'>;

export interface Confirmation {
  order: Order;
  bill?: BillDetails;
}

/**
 * The sales being entered. Typed values stay here when a form is left, and Confirm takes its order
 * from here rather than from a URL, so that a link cannot prepare a sale.
 */
class SaleDraft {
  readonly #formValues = new Map<SaleType, SaleFormValues>();
  #confirmation: Confirmation | undefined;

  getFormValues(type: SaleType): SaleFormValues {
    return this.#formValues.get(type) ?? EMPTY_SALE_FORM;
  }

  setFormValues(type: SaleType, values: SaleFormValues): void {
    this.#formValues.set(type, { ...values });
  }

  getConfirmation(): Confirmation | undefined {
    return this.#confirmation;
  }

  setConfirmation(confirmation: Confirmation): void {
    this.#confirmation = confirmation;
  }

  clearDraft(type: SaleType): void {
    this.#formValues.delete(type);
    this.#confirmation = undefined;
  }
}

const SaleDraftContext = createContext(new SaleDraft());

export function SaleDraftProvider({ children }: { children: ReactNode }) {
  const [draft] = useState(() => new SaleDraft());
  return <SaleDraftContext value={draft}>{children}</SaleDraftContext>;
}

export function useSaleDraft(): SaleDraft {
  return use(SaleDraftContext);
}
