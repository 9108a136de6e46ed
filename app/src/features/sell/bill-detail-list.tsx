import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { DetailList } from '../../ui/rows';
import { useFormatters } from '../access/account';
import type { KnownBill } from './sale-draft';

export function BillDetailList({ bill: { holder, due_date: dueDate } }: { bill: KnownBill }) {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatters();
  return (
    <>
      {!!dueDate && dueDate < today && <Banner tone="warning" title={t('sell.overdue')} />}
      <DetailList
        details={[
          { label: t('sell.holder'), value: holder },
          { label: t('sell.dueDate'), value: dueDate && formatDate(dueDate) },
        ]}
      />
    </>
  );
}
