import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useFormField } from '../../forms/form-field';
import { useServices } from '../../services';
import { Button, IconButton } from '../../ui/button';
import { EraserIcon, InboxIcon } from '../../ui/icons';
import { FallbackScreen, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { OperatorPicker } from '../catalog/operator-picker';
import { EMPTY_SALE_FORM } from './order-schema';
import { RootedScreen } from './rooted-screen';
import type { KnownBill } from './sale-draft';
import type { SaleForm } from './use-sale-form';

interface Props {
  saleForm: SaleForm;
  /** Above the operators. */
  header?: ReactNode;
  children: ReactNode;
  bill?: KnownBill;
}

/** The frame of the three sale forms: the operator first, and Continue at the bottom. */
export function SaleFormScreen({ saleForm, header, children, bill }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { type, form, catalogQuery, operators, operator } = saleForm;
  const operatorField = useFormField(form, 'operatorId');
  const scrollRef = useRef<ScrollView>(null);
  const title = t(`sale.types.${type}`);

  if (device.isRooted()) return <RootedScreen title={title} />;
  if (!catalogQuery.data) return <FallbackScreen title={title} query={catalogQuery} />;
  if (operators.length === 0) {
    return (
      <Screen title={title} onRefresh={catalogQuery.refetch}>
        <EmptyState
          icon={InboxIcon}
          title={t('sell.emptyTitle')}
          message={t('sell.emptyMessage')}
        />
      </Screen>
    );
  }

  const submitForm = () =>
    form.handleSubmit(
      (order) => saleForm.openConfirm(order, bill),
      // An invalid text field gets the focus, which scrolls to it. A picker cannot take the focus.
      (errors) => (errors.operatorId ?? errors.packageId) && scrollRef.current?.scrollTo({ y: 0 }),
    )();

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon={EraserIcon}
          label={t('sell.clearForm')}
          onPress={() => saleForm.setValues(EMPTY_SALE_FORM)}
        />
      }
      footer={<Button label={t('sell.continue')} onPress={submitForm} />}
    >
      {header}
      <OperatorPicker
        label={t(type === 'payment' ? 'sale.biller' : 'sale.operator')}
        operators={operators}
        selectedId={operator?.id}
        onSelect={({ id }) => operatorField.onChange(id)}
        error={operatorField.validationError}
      />
      {children}
    </Screen>
  );
}
