export { LowBalanceScreen as default } from '../../../features/settings/low-balance-screen';
