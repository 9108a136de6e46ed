export { DisabledStoreScreen as default } from '../features/access/explanation-screens';
