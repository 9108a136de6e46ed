export { StatementScreen as default } from '../../features/balance/statement-screen';
