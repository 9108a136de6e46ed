import { addDays } from '@pos/contract/dates';
import type { Summary } from '@pos/contract/schemas/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { StatCards } from '../../ui/stat-cards';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  FileDownIcon,
  PrinterIcon,
  ShareIcon,
} from '../../ui/icons';
import { DetailList } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { QueryFallback } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { useFormatters } from '../access/account';
import { renderDocumentHtml, renderDocumentText } from '../receipt/print-document';
import { DailyChart } from './daily-chart';
import { getPeriod, PERIOD_UNITS, type PeriodUnit } from './periods';
import { useCsvExport, useSummaryQuery } from './queries';
import { useDayCloseDocument } from './use-day-close-document';

export function DayCloseScreen() {
  const { t } = useTranslation();
  const { today, formatMoney, formatPeriod } = useFormatters();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [date, setDate] = useState(today);
  const period = getPeriod(unit, date);
  const summaryQuery = useSummaryQuery(period);
  const summary = summaryQuery.data;

  const hero = (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('dayClose.previous')}
          onPress={() => setDate(addDays(period.from, -1))}
        />
        <Text variant="strong" color="onHeader" isCentered style={styles.periodLabel}>
          {formatPeriod(period)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('dayClose.next')}
          isDisabled={period.to >= today}
          onPress={() => setDate(addDays(period.to, 1))}
        />
      </View>
      <Text variant="display" color="onHeader" isCentered>
        {summary ? formatMoney(summary.confirmed.amount) : '—'}
      </Text>
      <Text color="onHeaderMuted" isCentered>
        {t('dayClose.cashTaken')}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('dayClose.title')}
      hero={hero}
      footer={summary && <ShareButton summary={summary} />}
      onRefresh={summaryQuery.refetch}
    >
      <View role="radiogroup" aria-label={t('dayClose.period')} style={styles.units}>
        {PERIOD_UNITS.map((option) => (
          <Chip
            key={option}
            kind="choice"
            label={t(`dayClose.units.${option}`)}
            isSelected={option === unit}
            onPress={() => setUnit(option)}
            style={styles.unit}
          />
        ))}
      </View>
      {summary ? <SummaryDetails summary={summary} /> : <QueryFallback query={summaryQuery} />}
    </Screen>
  );
}

function SummaryDetails({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { formatMoney } = useFormatters();
  const { confirmed } = summary;
  const printDocument = useDayCloseDocument(summary);
  const csvExport = useCsvExport(summary);
  const print = useAction(() => device.printHtml(renderDocumentHtml(printDocument)));

  return (
    <>
      <StatCards
        stats={[
          { label: t('dayClose.commissionEarned'), value: formatMoney(confirmed.commission) },
          { label: t('dayClose.confirmedSales'), value: `${confirmed.count}` },
        ]}
      />
      <DailyChart period={summary} />
      {printDocument.sections.map(
        ({ heading, lines }) =>
          !!heading && <DetailList key={heading} heading={heading} details={lines} />,
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={PrinterIcon}
          label={t('common.print')}
          onPress={print.mutate}
        />
        <Button
          variant="secondary"
          icon={FileDownIcon}
          label={t('dayClose.exportCsv')}
          isBusy={csvExport.isPending}
          onPress={csvExport.mutate}
        />
      </ButtonRow>
    </>
  );
}

function ShareButton({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const printDocument = useDayCloseDocument(summary);
  const share = useAction(() => device.shareText(renderDocumentText(printDocument)));
  return <Button icon={ShareIcon} label={t('dayClose.share')} onPress={share.mutate} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  periodLabel: { flex: 1 },
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  unit: { flexGrow: 1 },
});
