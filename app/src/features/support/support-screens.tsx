import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { HeadsetIcon } from '../../ui/icons';
import { DetailList } from '../../ui/rows';
import { FallbackScreen, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { getAccountQuery, useAccount } from '../access/account';
import { useSaleQuery } from '../sales/queries';
import { describeProduct } from '../sales/sale-description';
import { SupportButton } from './support-button';

export function SupportScreen() {
  const { t } = useTranslation();
  const { store } = useAccount();
  return (
    <SupportFrame title={t('support.title')}>
      <EmptyState
        icon={HeadsetIcon}
        title={t('support.heading')}
        message={t('support.message', { terminalId: store.terminal_id })}
      />
    </SupportFrame>
  );
}

export function ReportProblemScreen() {
  const { t } = useTranslation();
  const { store, formatters } = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saleQuery = useSaleQuery(id, { subscribed: useIsFocused() });
  const sale = saleQuery.data;
  if (!sale) return <FallbackScreen title={t('support.reportProblem')} query={saleQuery} />;

  const details = [
    { label: t('access.terminalId'), value: store.terminal_id },
    { label: t('sale.product'), value: describeProduct(t, sale) },
    { label: t('sale.target'), value: formatters.formatTarget(sale) },
    { label: t('sale.amount'), value: formatters.formatMoney(sale.amount) },
    { label: t('sale.dateTime'), value: formatters.formatDateTime(sale.created_at) },
    { label: t('history.status'), value: t(`sale.statuses.${sale.status}`) },
    { label: t('sale.providerRef'), value: sale.provider_ref ?? '—' },
    { label: t('sale.transactionId'), value: sale.id },
  ];
  const lines = [
    t('support.reportOpening'),
    ...details.map(({ label, value }) => `${label}: ${value}`),
  ];

  return (
    <SupportFrame title={t('support.reportProblem')} message={lines.join('\n')}>
      <Banner tone="brand" title={t('support.reportHint')} />
      <DetailList details={details} />
    </SupportFrame>
  );
}

function SupportFrame({
  title,
  message,
  children,
}: {
  title: string;
  message?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  // The administrator may have changed the link since sign-in.
  useQuery(getAccountQuery(useServices()));
  const supportUrl = useAccount().deployment.support_url;
  const footer = supportUrl ? (
    <SupportButton supportUrl={supportUrl} message={message} />
  ) : (
    <Banner tone="warning" title={t('support.notConfigured')} />
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
