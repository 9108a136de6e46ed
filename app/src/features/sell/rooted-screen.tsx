import { useTranslation } from 'react-i18next';
import { ShieldAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

/** Replaces every selling screen on a rooted phone. */
export function RootedScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={ShieldAlertIcon}
        tone="danger"
        title={t('sell.rootedTitle')}
        message={t('sell.rootedMessage')}
      />
    </Screen>
  );
}
