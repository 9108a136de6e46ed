import { MAX_PAGE_SIZE } from '@pos/contract/limits';
import type { Page } from '@pos/contract/schemas/fields';
import type { HistoryQuery, Sale } from '@pos/contract/schemas/sales';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { BALANCE_KEY } from '../balance/queries';

export const SALE_KEYS = {
  all: ['sales'],
  pending: ['sales', 'pending'],
  /** The prefix of every list and total that a new sale outdates. */
  derived: ['sales', 'derived'],
  history: (filter: HistoryQuery) => ['sales', 'derived', 'history', filter],
  detail: (saleId: string) => ['sales', 'detail', saleId],
  /** Holds the ID of the sale with this `client_ref`. */
  lookup: (clientRef: string) => ['sale-id', clientRef],
};

/** Records a new or changed sale in every cached list, so that it shows without a request. */
export function storeSale(queryClient: QueryClient, sale: Sale): void {
  seedSale(queryClient, sale);

  queryClient.setQueryData<Sale[]>(SALE_KEYS.pending, (sales = []) =>
    upsertSale(sales, sale).filter(({ status }) => status === 'pending'),
  );
  queryClient.setQueryData<InfiniteData<Page<Sale>>>(
    SALE_KEYS.history({}),
    (history) => history && { ...history, pages: upsertIntoPages(history.pages, sale) },
  );

  // Nothing is fetched for a pending sale, whose outcome normally follows within a second.
  const refetchType = sale.status === 'pending' ? 'none' : 'active';
  void queryClient.invalidateQueries({ queryKey: SALE_KEYS.derived, refetchType });
  void queryClient.invalidateQueries({ queryKey: BALANCE_KEY, refetchType });
}

/** Lets the screens of a listed sale open at once, and offline. */
export function seedSale(queryClient: QueryClient, sale: Sale): void {
  queryClient.setQueryData(SALE_KEYS.lookup(sale.client_ref), sale.id);
  queryClient.setQueryData(SALE_KEYS.detail(sale.id), sale);
}

function upsertSale(sales: Sale[], sale: Sale): Sale[] {
  const otherSales = sales.filter(({ id }) => id !== sale.id);
  return [sale, ...otherSales].sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));
}

/** Puts `sale` on the page that covers its time, if that page is loaded. */
function upsertIntoPages(pages: Page<Sale>[], sale: Sale): Page<Sale>[] {
  const targetPage = pages.find(
    (page) =>
      !page.next_cursor || page.items.some(({ created_at }) => created_at <= sale.created_at),
  );
  if (!targetPage) return pages;
  const items = upsertSale(targetPage.items, sale);
  const lastKeptSale = items[MAX_PAGE_SIZE - 1];
  // Without this, the stored page of a clerk who never opens History would grow with every sale.
  if (lastKeptSale) return [{ items: items.slice(0, MAX_PAGE_SIZE), next_cursor: lastKeptSale.id }];
  return pages.map((page) => (page === targetPage ? { ...page, items } : page));
}
