export { TopUpScreen as default } from '../../../features/sell/top-up-screen';
