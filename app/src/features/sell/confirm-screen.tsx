import { calculateCommission, isLessThan, subtractMoney } from '@pos/contract/money';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/connectivity';
import { FormField, PIN_INPUT } from '../../forms/form-field';
import { useRequestErrors } from '../../forms/use-request-errors';
import { usePinForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { StatCards } from '../../ui/stat-cards';
import { Screen } from '../../ui/screen';
import { ErrorBanner } from '../../ui/states';
import { useFormatters } from '../access/account';
import { useBalanceQuery } from '../balance/queries';
import { useCatalogQuery } from '../catalog/queries';
import { SaleHero } from '../sales/sale-hero';
import { BillDetailList } from './bill-detail-list';
import { DuplicateWarning } from './duplicate-warning';
import { useDuplicatesQuery } from './queries';
import { RootedScreen } from './rooted-screen';
import type { Confirmation } from './sale-draft';
import { useSendSale } from './use-send-sale';

export function ConfirmScreen() {
  const { t } = useTranslation();
  const { device, saleDraft } = useServices();
  const [confirmation] = useState(saleDraft.getState().confirmation);
  if (!confirmation) return <Redirect href="/" />;
  if (device.isRooted()) return <RootedScreen title={t('confirm.title')} />;
  return <ConfirmForm {...confirmation} />;
}

function ConfirmForm({ order, bill }: Confirmation) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const form = usePinForm();
  const { sendSale, sellInAdditionTo, isSending, error } = useSendSale(order, () =>
    form.setValue('pin', ''),
  );
  const { fieldErrors, formError } = useRequestErrors(error, { wrong_pin: 'pin', locked: 'pin' });

  const operator = useCatalogQuery().data?.operators.find(({ id }) => id === order.operator_id);
  const commission = operator && calculateCommission(order.amount, operator.commission_rate);
  const balance = useBalanceQuery().data?.amount;
  const isUnaffordable = balance !== undefined && isLessThan(balance, order.amount);
  const balanceAfter = balance && !isUnaffordable ? subtractMoney(balance, order.amount) : null;

  const duplicatesQuery = useDuplicatesQuery(order);
  const [isDuplicateAccepted, setIsDuplicateAccepted] = useState(false);
  const duplicate = isDuplicateAccepted ? undefined : duplicatesQuery.data?.items[0];

  function acceptDuplicate() {
    setIsDuplicateAccepted(true);
    sellInAdditionTo(duplicatesQuery.data?.items ?? []);
  }

  const isBlocked = !isOnline || isUnaffordable || !!duplicate;
  const isBusy = isSending || duplicatesQuery.isLoading;
  const submitForm = form.handleSubmit(({ pin }) => !isBusy && sendSale(pin));

  const sendButton = (
    <Button label={t('confirm.send')} isDisabled={isBlocked} isBusy={isBusy} onPress={submitForm} />
  );

  return (
    <Screen
      title={t('confirm.title')}
      hasBackButton={!isSending}
      hero={<SaleHero order={order} />}
      footer={
        isBlocked ? (
          sendButton
        ) : (
          <FormField
            form={form}
            name="pin"
            label={t('access.pin')}
            autoFocus
            error={fieldErrors.pin}
            action={sendButton}
            submitBehavior="submit"
            onSubmitEditing={submitForm}
            {...PIN_INPUT}
          />
        )
      }
    >
      {isUnaffordable ? (
        <Banner
          tone="danger"
          title={t('problems.insufficient_balance')}
          message={t('confirm.availableBalance', { amount: formatMoney(balance) })}
        />
      ) : (
        <ErrorBanner error={formError} />
      )}
      {duplicate && <DuplicateWarning sale={duplicate} onAccept={acceptDuplicate} />}
      {duplicatesQuery.isError && (
        <Banner tone="warning" title={t('confirm.duplicateCheckFailed')} />
      )}
      <StatCards
        stats={[
          { label: t('sale.commission'), value: commission && formatMoney(commission) },
          { label: t('confirm.balanceAfter'), value: balanceAfter && formatMoney(balanceAfter) },
        ]}
      />
      {bill && <BillDetailList bill={bill} />}
      {!isBlocked && <Banner tone="brand" title={t('confirm.hint')} />}
    </Screen>
  );
}
