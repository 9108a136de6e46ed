export { PaymentScreen as default } from '../../../features/sell/payment-screen';
