export { ForgotPinScreen as default } from '../features/access/forgot-pin-screen';
