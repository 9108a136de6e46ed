import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { DetailList } from '../../ui/rows';
import { useFormatters } from '../access/account';
import type { BillDetails } from './sale-draft';

export function BillDetailList({ bill: { holder, due_date: dueDate } }: { bill: BillDetails }) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  return (
    <>
      {!!dueDate && dueDate < getToday() && <Banner tone="warning" title={t('sell.overdue')} />}
      <DetailList
        details={[
          { label: t('sell.holder'), value: holder },
          { label: t('sell.dueDate'), value: dueDate && formatDate(dueDate) },
        ]}
      />
    </>
  );
}
