import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getProblem } from '../../api/errors';
import { subscribeToErrors } from '../../api/query-client';
import { useServices } from '../../services';
import { REQUEST_ERROR_TOAST_ID } from '../../ui/use-action';

/** Offers a retry when the server's database is slow or down. It repeats reads, never a sale. */
export function useRetryToast(): void {
  const { t } = useTranslation();
  const { queryClient } = useServices();

  useEffect(() => {
    function retryReads() {
      toast.dismiss(REQUEST_ERROR_TOAST_ID);
      void queryClient.invalidateQueries();
    }
    return subscribeToErrors(queryClient, (error) => {
      if (getProblem(error)?.code !== 'service_unavailable') return;
      toast.error(t('problems.service_unavailable'), {
        id: REQUEST_ERROR_TOAST_ID,
        action: { label: t('common.retry'), onClick: retryReads },
      });
    });
  }, [queryClient, t]);
}
