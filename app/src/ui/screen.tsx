import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ArrowLeftIcon } from './icons';
import { OfflineBanner } from './offline-banner';
import { QueryFallback, type QueryWithoutData } from './states';
import { Text } from './text';
import { RADIUS, SPACE, useColors, type ColorName } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface Props {
  title: string;
  children: ReactNode;
  hasBackButton?: boolean;
  /** Icon buttons at the end of the app bar. */
  actions?: ReactNode;
  /** Shown on the header, above the sheet. It scrolls with the content. */
  hero?: ReactNode;
  headerColor?: ColorName;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The children scroll by themselves, as a list does. */
  hasOwnScrolling?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen: the header, the sheet over it, and the footer with the main action. */
export function Screen({
  title,
  children,
  hasBackButton = true,
  actions,
  hero,
  headerColor = 'header',
  footer,
  hasOwnScrolling,
  onRefresh,
  scrollRef,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <View style={[styles.fill, surfaceStyle]}>
      <View style={[styles.fill, { backgroundColor: colors[headerColor], paddingTop: insets.top }]}>
        <View style={[styles.appBar, !hasBackButton && styles.appBarWithoutBack]}>
          {hasBackButton && (
            <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={navigateBack} />
          )}
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
          {actions}
        </View>
        <OfflineBanner />
        {hasOwnScrolling ? (
          <View style={[styles.fill, styles.sheet, surfaceStyle]}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            {hero && <View style={styles.hero}>{hero}</View>}
            <View style={[styles.sheet, styles.content, surfaceStyle]}>{children}</View>
          </ScrollView>
        )}
      </View>
      {footer && <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>}
      <View style={{ height: insets.bottom }} />
    </View>
  );
}

/** A whole screen for a query that has no data yet. */
export function FallbackScreen({ title, query }: { title: string; query: QueryWithoutData }) {
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  appBar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACE.xs },
  appBarWithoutBack: { paddingLeft: SPACE.lg },
  scrollContent: { flexGrow: 1 },
  hero: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
