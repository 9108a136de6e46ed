import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { SPACE } from '../../ui/theme';
import { useFormatters } from '../access/account';
import { AmountField } from './amount-field';
import { PhoneFields } from './phone-fields';
import { RecentNumbers } from './recent-numbers';
import { SaleFormScreen } from './sale-form-screen';
import { useSaleForm, type SaleForm } from './use-sale-form';

export function TopUpScreen() {
  const saleForm = useSaleForm('topup');
  return (
    <SaleFormScreen saleForm={saleForm} header={<RecentNumbers saleForm={saleForm} />}>
      <PhoneFields saleForm={saleForm} />
      <PresetAmounts saleForm={saleForm} />
      <AmountField saleForm={saleForm} />
    </SaleFormScreen>
  );
}

function PresetAmounts({ saleForm: { form, operator, setValues } }: { saleForm: SaleForm }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const typedAmount = useWatch({ control: form.control, name: 'amount' });
  if (!operator?.preset_amounts.length) return null;

  return (
    <View role="radiogroup" aria-label={t('sell.presets')} style={styles.presets}>
      {operator.preset_amounts.map((amount) => (
        <Chip
          key={amount}
          kind="choice"
          label={formatMoney(amount)}
          isSelected={amount === typedAmount}
          onPress={() => setValues({ amount })}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  preset: { flexGrow: 1, minWidth: '31%' },
});
