import { SaleSchema, type Sale } from '@pos/contract/schemas/sales';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { parseResponse } from '../../api/client';
import { isOutcomeUnknown } from '../../api/errors';
import { useServices } from '../../services';
import { useAccount } from '../access/account';
import { BALANCE_KEY } from '../balance/queries';
import { getCatalogQuery } from '../catalog/queries';
import { SALE_KEYS, storeSale } from '../sales/sale-cache';
import type { Order } from '../sales/sale-description';
import { resetDraft } from './sale-draft';
import {
  findUnansweredSale,
  removeSentSales,
  saveSentSale,
  setSentStatus,
  useSentSales,
} from './sent-sales';

const MUTATION_KEY = ['send-sale'];

/** Sends `order` under one `client_ref`, however often Send is tapped. It never resends by itself. */
export function useSendSale(order: Order, onRefused: () => void) {
  const services = useServices();
  const { api, device, queryClient, saleDraft, sentSales } = services;
  const { store } = useAccount();
  const [newClientRef] = useState(() => device.generateUuid());
  const [unansweredSale, setUnansweredSale] = useState(findUnansweredSale(useSentSales(), order));
  const clientRef = unansweredSale?.clientRef ?? newClientRef;

  /** The clerk wants a sale in addition to `earlierSales`, so none of their references is reused. */
  function sellInAdditionTo(earlierSales: Sale[]): void {
    if (earlierSales.some((sale) => sale.client_ref === clientRef)) setUnansweredSale(undefined);
  }

  function openResult() {
    resetDraft(saleDraft, order.type);
    // Confirm leaves the stack, so that Back cannot return to it.
    router.dismissTo('/');
    router.push(`/result/${clientRef}`);
  }

  const { mutate, isPending, error } = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(pin: string) {
      const sentAt = new Date().toISOString();
      await saveSentSale(sentSales, {
        clientRef,
        storeId: store.id,
        order,
        sentAt,
        status: 'unknown',
      });
      const { type, operator_id, package_id, target, amount } = order;
      const body = { client_ref: clientRef, type, operator_id, package_id, target, amount, pin };
      return parseResponse(SaleSchema, api.POST('/v1/transactions', { body }));
    },
    onSuccess(sale) {
      storeSale(queryClient, sale);
      setSentStatus(sentSales, clientRef, 'pending');
      openResult();
    },
    onError(sendError) {
      if (isOutcomeUnknown(sendError)) {
        // A "not found" from before this Send says nothing about it.
        queryClient.removeQueries({ queryKey: SALE_KEYS.lookup(clientRef) });
        openResult();
        return;
      }
      // A refusal says nothing about an earlier Send of the same reference.
      if (!unansweredSale)
        removeSentSales(sentSales, (sentSale) => sentSale.clientRef === clientRef);
      void queryClient.invalidateQueries({ queryKey: BALANCE_KEY });
      void queryClient.invalidateQueries(getCatalogQuery(services));
      onRefused();
    },
  });

  useEffect(() => (isPending ? device.blockBackButton() : undefined), [device, isPending]);

  function sendSale(pin: string): void {
    // A second tap can arrive before the render that disables the button.
    if (!queryClient.isMutating({ mutationKey: MUTATION_KEY })) mutate(pin);
  }
  return { sendSale, sellInAdditionTo, isSending: isPending, error };
}

export function useIsSending(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
