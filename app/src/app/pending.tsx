export { PendingStoreScreen as default } from '../features/access/explanation-screens';
