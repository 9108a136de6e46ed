export { OperatorBalanceScreen as default } from '../../features/catalog/operator-balance-screen';
