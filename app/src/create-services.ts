import { createApiClient } from './api/client';
import { createQueryClient, persistQueryCache, subscribeToErrors } from './api/query-client';
import { loadSessionManager } from './api/session';
import type { Device } from './device/device';
import { createSaleDraft } from './features/sell/sale-draft';
import { loadSentSales } from './features/sell/sent-sales';
import { initializeI18n } from './i18n/i18n';
import type { Services } from './services';

const REQUEST_TIMEOUT_MS = 12_000;
const SLOW_REQUEST_TIMEOUT_MS = 35_000;

/** Restores what the phone has stored, so that the first screen needs no network. */
export async function createServices(device: Device, serverUrl: string): Promise<Services> {
  const apiUrl = serverUrl.replace(/\/+$/, '');
  const queryClient = createQueryClient();
  const [clearCache, sentSales, languageStore] = await Promise.all([
    persistQueryCache(queryClient, device),
    loadSentSales(device.storage),
    initializeI18n(device),
  ]);
  const saleDraft = createSaleDraft();
  const session = await loadSessionManager(device.secureStorage, () => {
    saleDraft.setState(saleDraft.getInitialState());
    return clearCache();
  });
  subscribeToErrors(queryClient, (error) => session.handleError(error));

  const getHeaders = () => session.getRequestHeaders();
  return {
    device,
    apiUrl,
    api: createApiClient(apiUrl, REQUEST_TIMEOUT_MS, getHeaders),
    slowApi: createApiClient(apiUrl, SLOW_REQUEST_TIMEOUT_MS, getHeaders),
    queryClient,
    session,
    saleDraft,
    sentSales,
    languageStore,
  };
}
