export { ConfirmScreen as default } from '../../../features/sell/confirm-screen';
