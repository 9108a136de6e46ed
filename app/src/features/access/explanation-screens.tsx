import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { HourglassIcon, ShieldAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SupportButton } from '../support/support-button';
import { getAccountQuery, useSessionState } from './account';
import { useSignOut } from './use-sign-out';

const STATUS_POLL_INTERVAL_MS = 15_000;

export function PendingStoreScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const account = useSessionState((state) => state.session?.account);
  const accountQuery = useQuery({
    ...getAccountQuery(useServices()),
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });

  return (
    <Screen
      title={t('common.appName')}
      hasBackButton={false}
      footer={
        <Button
          label={t('access.checkAgain')}
          isBusy={accountQuery.isFetching}
          onPress={accountQuery.refetch}
        />
      }
    >
      <EmptyState
        icon={HourglassIcon}
        tone="warning"
        title={t('access.pendingTitle')}
        message={t('access.pendingMessage', { terminalId: account?.store.terminal_id })}
      >
        <SupportButton variant="secondary" supportUrl={account?.deployment.support_url} />
        <Button variant="link" label={t('settings.signOut')} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}

export function DisabledStoreScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const supportUrl = useSessionState(({ sessionEnd }) => sessionEnd?.supportUrl);

  return (
    <Screen
      title={t('common.appName')}
      hasBackButton={false}
      footer={<Button label={t('access.backToSignIn')} onPress={() => session.clearSession()} />}
    >
      <EmptyState
        icon={ShieldAlertIcon}
        tone="danger"
        title={t('problems.store_disabled')}
        message={t('access.disabledMessage')}
      >
        <SupportButton variant="secondary" supportUrl={supportUrl} />
      </EmptyState>
    </Screen>
  );
}
