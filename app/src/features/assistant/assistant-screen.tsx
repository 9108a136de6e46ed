import { ASSISTANT_MESSAGE_MAX_LENGTH } from '@pos/contract/limits';
import type { AssistantMessage } from '@pos/contract/schemas/assistant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { isOutcomeUnknown } from '../../api/errors';
import { describeError } from '../../i18n/describe-error';
import { Button, IconButton } from '../../ui/button';
import { SendHorizontalIcon, SparklesIcon } from '../../ui/icons';
import { FallbackScreen, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { useAskMutation, useChatQuery } from './queries';

const SUGGESTIONS = ['totals', 'pending', 'receipt', 'tips'] as const;

type ChatMessage = Omit<AssistantMessage, 'created_at'>;

export function AssistantScreen() {
  const { t } = useTranslation();
  const chat = useChatQuery();
  const ask = useAskMutation();
  const [text, setText] = useState('');
  if (!chat.firstPage) return <FallbackScreen title={t('assistant.title')} query={chat.query} />;

  function sendQuestion(question: string) {
    setText('');
    ask.mutate(question, { onError: () => setText((newerText) => newerText || question) });
  }

  function describeFailure(): string | undefined {
    if (!ask.error) return undefined;
    return isOutcomeUnknown(ask.error)
      ? t('problems.assistant_unavailable')
      : describeError(t, ask.error);
  }

  const messages: ChatMessage[] = ask.isPending
    ? [
        { id: 'answer', role: 'assistant', text: t('assistant.thinking') },
        { id: 'question', role: 'user', text: ask.variables },
        ...chat.items,
      ]
    : chat.items;

  const composer = (
    <TextField
      isCompact
      multiline
      autoCorrect
      label={t('assistant.question')}
      value={text}
      onChangeText={setText}
      maxLength={ASSISTANT_MESSAGE_MAX_LENGTH}
      hint={t('assistant.remaining', { count: chat.firstPage.remaining_today })}
      error={describeFailure()}
      trailing={
        <IconButton
          icon={SendHorizontalIcon}
          color="brand"
          label={t('confirm.send')}
          isDisabled={ask.isPending || text.trim() === ''}
          onPress={() => sendQuestion(text)}
        />
      }
    />
  );

  return (
    <Screen title={t('assistant.title')} footer={composer} hasOwnScrolling={messages.length > 0}>
      {messages.length > 0 ? (
        <FlatList
          inverted
          tabIndex={0}
          data={messages}
          renderItem={({ item }) => <Bubble message={item} />}
          onEndReached={chat.loadMore}
          contentContainerStyle={styles.messages}
        />
      ) : (
        <>
          <EmptyState
            icon={SparklesIcon}
            title={t('assistant.emptyTitle')}
            message={t('assistant.emptyMessage')}
          />
          {SUGGESTIONS.map((key) => t(`assistant.suggestions.${key}`)).map((question) => (
            <Button
              key={question}
              variant="secondary"
              label={question}
              onPress={() => sendQuestion(question)}
            />
          ))}
        </>
      )}
    </Screen>
  );
}

function Bubble({ message }: { message: ChatMessage }) {
  const colors = useColors();
  const isOwn = message.role === 'user';
  const sideStyle = isOwn ? styles.ownBubble : styles.assistantBubble;
  return (
    <View
      style={[
        styles.bubble,
        sideStyle,
        { backgroundColor: isOwn ? colors.brand : colors.surfaceMuted },
      ]}
    >
      <Text color={isOwn ? 'onBrand' : 'text'}>{message.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  messages: { gap: SPACE.sm, padding: SPACE.lg },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  assistantBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
});
