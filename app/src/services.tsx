import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import type { ApiClient } from './api/client';
import type { SessionManager } from './api/session';
import type { Device } from './device/device';
import type { SaleDraftStore } from './features/sell/sale-draft';
import type { SentSalesStore } from './features/sell/sent-sales';
import type { LanguageStore } from './i18n/i18n';

export interface Services {
  device: Device;
  apiUrl: string;
  api: ApiClient;
  /** For routes that wait on the gateway, a mail server or the assistant. */
  slowApi: ApiClient;
  queryClient: QueryClient;
  session: SessionManager;
  saleDraft: SaleDraftStore;
  sentSales: SentSalesStore;
  languageStore: LanguageStore;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
