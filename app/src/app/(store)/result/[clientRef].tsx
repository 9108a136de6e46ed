export { ResultScreen as default } from '../../../features/sell/result-screen';
