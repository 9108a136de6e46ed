import { useStore } from 'zustand';
import type { KeyValueStorage } from '../../device/device';
import { loadPersistedStore, type PersistedStore } from '../../device/persisted-store';
import { useServices } from '../../services';
import { useAccount } from '../access/account';
import type { Order } from '../sales/sale-description';

/** A sale from just before Send until the clerk has been told its outcome. It never holds the PIN. */
export interface SentSale {
  clientRef: string;
  storeId: string;
  order: Order;
  sentAt: string;
  /** `unknown` until the server is known to have the sale. `failed` until the clerk has seen that. */
  status: 'unknown' | 'pending' | 'failed';
}

export type SentSalesStore = PersistedStore<{ sentSales: SentSale[] }>;

export function loadSentSales(storage: KeyValueStorage): Promise<SentSalesStore> {
  return loadPersistedStore(storage, 'sent-sales', { sentSales: [] as SentSale[] });
}

/** The sent sales of the signed-in store. */
export function useSentSales(): SentSale[] {
  const { store } = useAccount();
  const { sentSales } = useStore(useServices().sentSales);
  return sentSales.filter(({ storeId }) => storeId === store.id);
}

export function saveSentSale(store: SentSalesStore, sentSale: SentSale): Promise<void> {
  const others = store
    .getState()
    .sentSales.filter(({ clientRef }) => clientRef !== sentSale.clientRef);
  return store.saveState({ sentSales: [sentSale, ...others] });
}

export function setSentStatus(
  store: SentSalesStore,
  clientRef: string,
  status: SentSale['status'],
): void {
  const sentSales = store
    .getState()
    .sentSales.map((sentSale) =>
      sentSale.clientRef === clientRef ? { ...sentSale, status } : sentSale,
    );
  store.setState({ sentSales });
}

export function removeSentSales(
  store: SentSalesStore,
  matches: (sentSale: SentSale) => boolean,
): void {
  store.setState({
    sentSales: store.getState().sentSales.filter((sentSale) => !matches(sentSale)),
  });
}

/** Finds an earlier Send of the same order whose outcome is unknown. Its reference must be reused. */
export function findUnansweredSale(sentSales: SentSale[], order: Order): SentSale | undefined {
  const fields = ['type', 'operator_id', 'package_id', 'target', 'amount'] as const;
  return sentSales.find(
    (sentSale) =>
      sentSale.status === 'unknown' &&
      fields.every((field) => sentSale.order[field] === order[field]),
  );
}
