import { addDays, type LocalDate } from '@pos/contract/dates';
import type { Period } from '@pos/contract/schemas/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading, SplitLine } from '../../ui/rows';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { useSummaryQuery } from './queries';

const CHART_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const DAYS_PER_WEEK = 7;

/** Cash taken by day. A single day is shown beside the six before it. */
export function DailyChart({ period }: { period: Period }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatDay, formatWeekday } = useFormatters();
  const from = period.from === period.to ? addDays(period.to, 1 - DAYS_PER_WEEK) : period.from;
  const days = useSummaryQuery({ from, to: period.to }).data?.by_day ?? [];

  const [bestDay] = [...days].sort((a, b) => Number(b.amount) - Number(a.amount));
  const heightPerUnit = bestDay?.count ? CHART_HEIGHT / Number(bestDay.amount) : 0;
  const isWeek = days.length <= DAYS_PER_WEEK;
  const getBarColor = (date: LocalDate) => (date >= period.from ? colors.brand : colors.outline);

  return (
    <View style={styles.chart}>
      <SectionHeading>{t('dayClose.byDay')}</SectionHeading>
      <Text variant="small" color="textMuted">
        {bestDay?.count
          ? t('dayClose.bestDay', {
              date: formatDay(bestDay.date),
              amount: formatMoney(bestDay.amount),
            })
          : t('dayClose.noSales')}
      </Text>
      <View style={[styles.bars, { gap: isWeek ? SPACE.md : 2 }]}>
        {days.map(({ date, amount, count }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDay(date)}: ${formatMoney(amount)}`}
            style={[
              styles.bar,
              {
                height: Number(amount) * heightPerUnit,
                backgroundColor: count > 0 ? getBarColor(date) : colors.divider,
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden>
        <SplitLine>
          {(isWeek ? days.map(({ date }) => date) : [period.from, period.to]).map((date) => (
            <Text
              key={date}
              variant="caption"
              color="textMuted"
              isCentered
              style={isWeek && styles.weekday}
            >
              {isWeek ? formatWeekday(date) : formatDay(date)}
            </Text>
          ))}
        </SplitLine>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: CHART_HEIGHT, marginTop: SPACE.sm },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  weekday: { flex: 1 },
});
