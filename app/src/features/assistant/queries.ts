import { getLanguage } from '@pos/contract/locale';
import {
  AssistantExchangeSchema,
  AssistantPageSchema,
  type AssistantPage,
} from '@pos/contract/schemas/assistant';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { parseResponse } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import { useServices } from '../../services';

const CHAT_KEY = ['assistant'];

export function useChatQuery() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: CHAT_KEY,
    fetchPage: (cursor) =>
      parseResponse(
        AssistantPageSchema,
        api.GET('/v1/assistant/messages', { params: { query: { cursor } } }),
      ),
  });
}

export function useAskMutation() {
  const { slowApi, queryClient } = useServices();
  const language = getLanguage(useTranslation().i18n.language);
  return useMutation({
    mutationFn: (text: string) =>
      parseResponse(
        AssistantExchangeSchema,
        slowApi.POST('/v1/assistant/messages', { body: { text, language } }),
      ),
    onSuccess({ question, answer, remaining_today }) {
      const chat = queryClient.getQueryData<InfiniteData<AssistantPage>>(CHAT_KEY);
      const [latestPage, ...olderPages] = chat?.pages ?? [];
      if (!chat || !latestPage) return queryClient.invalidateQueries({ queryKey: CHAT_KEY });
      const items = [answer, question, ...latestPage.items];
      return queryClient.setQueryData(CHAT_KEY, {
        ...chat,
        pages: [{ ...latestPage, items, remaining_today }, ...olderPages],
      });
    },
  });
}
