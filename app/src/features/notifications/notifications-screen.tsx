import type { Notification } from '@pos/contract/schemas/notifications';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { IconDisc } from '../../ui/icon';
import { BellIcon, CheckCheckIcon, MegaphoneIcon } from '../../ui/icons';
import { PagedList } from '../../ui/paged-list';
import { ListRow, SplitLine } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useFormatters } from '../access/account';
import { useMarkRead, useNotificationsQuery } from './queries';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notifications = useNotificationsQuery();
  const markAllRead = useMarkRead();
  const hasUnread = !!notifications.firstPage?.unread_count;

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        hasUnread && (
          <IconButton
            icon={CheckCheckIcon}
            label={t('notifications.markAllRead')}
            onPress={markAllRead.mutate}
          />
        )
      }
      hasOwnScrolling
    >
      <PagedList
        list={notifications}
        Row={NotificationRow}
        emptyState={
          <EmptyState
            icon={BellIcon}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ item: notification }: { item: Notification }) {
  const { t } = useTranslation();
  const time = useFormatters().formatRecentTime(notification.created_at);
  const markRead = useMarkRead(notification.id);
  const isUnread = !notification.read_at;
  const icon = notification.kind === 'announcement' ? MegaphoneIcon : BellIcon;

  return (
    <ListRow
      leading={
        isUnread ? (
          <IconDisc icon={icon} color="onBrand" background="brand" />
        ) : (
          <IconDisc icon={icon} color="textMuted" background="surfaceMuted" />
        )
      }
      onPress={isUnread ? markRead.mutate : undefined}
    >
      <Text variant={isUnread ? 'strong' : 'body'}>{notification.title}</Text>
      <Text variant="small">{notification.body}</Text>
      <SplitLine>
        <Text variant="small" color="textMuted">
          {isUnread ? `${t('notifications.unread')} · ${time}` : time}
        </Text>
        {isUnread && (
          <Text variant="label" color="brand">
            {t('notifications.markRead')}
          </Text>
        )}
      </SplitLine>
    </ListRow>
  );
}
