import { isLessThan } from '@pos/contract/money';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { WalletIcon } from '../../ui/icons';
import { useAccount } from '../access/account';
import { useBalanceQuery } from './queries';

/** Without a threshold of its own, a store is warned only when its balance is empty. */
const DEFAULT_THRESHOLD = '0.01';

export function useDepositInstructions(): string {
  const { t } = useTranslation();
  return useAccount().deployment.deposit_instructions ?? t('balance.askDistributor');
}

export function LowBalanceBanner() {
  const { t } = useTranslation();
  const threshold = useAccount().store.low_balance_threshold ?? DEFAULT_THRESHOLD;
  const balance = useBalanceQuery().data;
  const instructions = useDepositInstructions();
  if (!balance || !isLessThan(balance.amount, threshold)) return null;
  return (
    <Banner tone="warning" icon={WalletIcon} title={t('balance.low')} message={instructions} />
  );
}
