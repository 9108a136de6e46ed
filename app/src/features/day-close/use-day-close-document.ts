import type { Summary, Totals } from '@pos/contract/schemas/reports';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../access/account';
import type { PrintDocument } from '../receipt/print-document';

/** The day close as one document, so that the screen, the message and the paper say the same. */
export function useDayCloseDocument(summary: Summary): PrintDocument {
  const { t } = useTranslation();
  const {
    store,
    formatters: { formatMoney, formatPeriod },
  } = useAccount();
  const { confirmed, commission_to_date: commission } = summary;

  function createBreakdown<Row extends Totals>(
    heading: string,
    rows: Row[],
    getLabel: (row: Row) => string,
  ) {
    const lines = rows
      .filter((row) => row.count > 0)
      .map((row) => ({ label: `${getLabel(row)} (${row.count})`, value: formatMoney(row.amount) }));
    return { heading, lines };
  }

  const sections = [
    {
      lines: [
        { label: t('dayClose.cashTaken'), value: formatMoney(confirmed.amount) },
        { label: t('dayClose.commissionEarned'), value: formatMoney(confirmed.commission) },
        { label: t('dayClose.confirmedSales'), value: `${confirmed.count}` },
      ],
    },
    createBreakdown(t('dayClose.byType'), summary.by_type, (row) => t(`sale.types.${row.type}`)),
    createBreakdown(t('dayClose.byOperator'), summary.by_operator, (row) => row.operator_name),
    createBreakdown(t('dayClose.byStatus'), summary.by_status, (row) =>
      t(`sale.statuses.${row.status}`),
    ),
    {
      heading: t('dayClose.commissionToDate'),
      lines: [
        { label: t('dayClose.accrued'), value: formatMoney(commission.earned) },
        { label: t('dayClose.paid'), value: formatMoney(commission.paid) },
        { label: t('dayClose.unpaid'), value: formatMoney(commission.unpaid) },
      ],
    },
  ];

  return {
    title: store.name,
    subtitle: `${t('dayClose.title')} · ${formatPeriod(summary)}`,
    amount: formatMoney(confirmed.amount),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
