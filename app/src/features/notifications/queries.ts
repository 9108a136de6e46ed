import { NotificationPageSchema } from '@pos/contract/schemas/notifications';
import { NoContentSchema, parseResponse } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import { useServices } from '../../services';
import { useAction } from '../../ui/use-action';

export const NOTIFICATIONS_KEY = ['notifications'];

export function useNotificationsQuery() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: NOTIFICATIONS_KEY,
    fetchPage: (cursor) =>
      parseResponse(
        NotificationPageSchema,
        api.GET('/v1/notifications', { params: { query: { cursor } } }),
      ),
    isPersisted: true,
    // The push channel invalidates this list when it changes.
    staleTime: 60_000,
  });
}

/** Marks the notification `id` as read, or all of them if there is no `id`. */
export function useMarkRead(id?: string) {
  const { api, queryClient } = useServices();
  return useAction(async () => {
    const call = id
      ? api.POST('/v1/notifications/{id}/read', { params: { path: { id } } })
      : api.POST('/v1/notifications/read');
    await parseResponse(NoContentSchema, call);
    await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  });
}
