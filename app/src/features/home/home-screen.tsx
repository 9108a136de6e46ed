import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import * as icons from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { useAccount } from '../access/account';
import { BalanceSummary } from '../balance/balance-summary';
import { LowBalanceBanner } from '../balance/low-balance-banner';
import { useNotificationsQuery } from '../notifications/queries';
import { OpenSales } from './open-sales';
import { Tile, TileGrid } from './tile';

export function HomeScreen() {
  const { t } = useTranslation();
  const { device, queryClient } = useServices();
  const { store } = useAccount();
  const refreshAll = () => queryClient.invalidateQueries();

  return (
    <Screen
      title={store.name}
      hasBackButton={false}
      actions={
        <>
          <NotificationsButton />
          <IconButton
            icon={icons.SettingsIcon}
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      hero={<BalanceSummary onRefresh={refreshAll} />}
      onRefresh={refreshAll}
    >
      {device.isRooted() && (
        <Banner
          tone="danger"
          icon={icons.ShieldAlertIcon}
          title={t('sell.rootedTitle')}
          message={t('sell.rootedMessage')}
        />
      )}
      <TileGrid>
        <Tile
          isPrimary
          icon={icons.SmartphoneIcon}
          label={t('sale.types.topup')}
          href="/sell/topup"
        />
        <Tile
          isPrimary
          icon={icons.WifiIcon}
          label={t('sale.types.package')}
          href="/sell/package"
        />
        <Tile
          isPrimary
          icon={icons.ReceiptTextIcon}
          label={t('sale.types.payment')}
          href="/sell/payment"
        />
      </TileGrid>
      <OpenSales />
      <LowBalanceBanner />
      <AnnouncementBanner />
      <TileGrid>
        <Tile icon={icons.HistoryIcon} label={t('history.title')} href="/history" />
        <Tile icon={icons.ChartColumnIcon} label={t('dayClose.title')} href="/day-close" />
        <Tile icon={icons.ListIcon} label={t('statement.title')} href="/statement" />
        <Tile
          icon={icons.LandmarkIcon}
          label={t('operatorBalance.title')}
          href="/operator-balance"
        />
        <Tile icon={icons.SparklesIcon} label={t('assistant.title')} href="/assistant" />
        <Tile icon={icons.HeadsetIcon} label={t('support.title')} href="/support" />
      </TileGrid>
    </Screen>
  );
}

function openNotifications(): void {
  router.navigate('/notifications');
}

function NotificationsButton() {
  const { t } = useTranslation();
  const unreadCount = useNotificationsQuery().firstPage?.unread_count ?? 0;
  const label =
    unreadCount > 0
      ? t('notifications.titleWithUnread', { unreadCount })
      : t('notifications.title');
  return (
    <IconButton
      icon={icons.BellIcon}
      label={label}
      badgeCount={unreadCount}
      onPress={openNotifications}
    />
  );
}

function AnnouncementBanner() {
  const announcement = useNotificationsQuery().firstPage?.latest_announcement;
  if (!announcement) return null;
  return (
    <Banner
      tone="brand"
      icon={icons.MegaphoneIcon}
      title={announcement.title}
      message={announcement.body}
      onPress={openNotifications}
    />
  );
}
