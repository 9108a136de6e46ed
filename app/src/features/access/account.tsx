import { AccountSchema, type Account } from '@pos/contract/schemas/accounts';
import { noop, queryOptions } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { parseResponse } from '../../api/client';
import type { SessionState } from '../../api/session';
import { createFormatters, type Formatters } from '../../i18n/format';
import { useToday } from '../../i18n/use-today';
import { useServices, type Services } from '../../services';

const AccountContext = createContext<(Account & { formatters: Formatters }) | null>(null);

export function useSessionState<Selected>(select: (state: SessionState) => Selected): Selected {
  return useStore(useServices().session.store, select);
}

/** Refreshes the account that the session holds. */
export function getAccountQuery({ api, session }: Services) {
  return queryOptions({
    queryKey: ['account'],
    staleTime: 0,
    async queryFn() {
      const account = await parseResponse(AccountSchema, api.GET('/v1/account'));
      session.setAccount(account);
      return account;
    },
  });
}

export function refreshAccount(services: Services): void {
  services.queryClient.query(getAccountQuery(services)).catch(noop);
}

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const { language } = useTranslation().i18n;
  const { locale, currency, time_zone } = account.deployment;
  const today = useToday(time_zone);
  const formatters = useMemo(
    () => createFormatters(language, { locale, currency, time_zone }, today),
    [language, locale, currency, time_zone, today],
  );
  const value = useMemo(() => ({ ...account, formatters }), [account, formatters]);
  return <AccountContext value={value}>{children}</AccountContext>;
}

export function useAccount() {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider');
  return account;
}

export function useFormatters(): Formatters {
  return useAccount().formatters;
}
