import { Redirect, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CircleAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen() {
  return <Redirect href="/" />;
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      hasBackButton={false}
      footer={<Button label={t('common.retry')} onPress={retry} />}
    >
      <EmptyState
        icon={CircleAlertIcon}
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      />
    </Screen>
  );
}
