import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { describeError } from '../i18n/describe-error';
import { Banner } from './banner';
import { Button } from './button';
import { IconDisc } from './icon';
import { CircleAlertIcon, WifiOffIcon, type IconComponent } from './icons';
import { Text } from './text';
import { SPACE, useColors, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'brand', children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} color={tone} background={`${tone}Surface`} size={64} />
      <Text variant="title" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brand} />
    </View>
  );
}

export interface QueryWithoutData {
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Stands in for the data of a query that has none: offline, failed or still loading. */
export function QueryFallback({ query }: { query: QueryWithoutData }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon={CircleAlertIcon}
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(t, query.error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Banner tone="danger" title={describeError(t, error)} /> : null;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
  },
});
