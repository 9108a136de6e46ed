export { StoreLayout as default } from '../../features/navigation/store-layout';

/** Home is always at the bottom of the stack, also under a deep link. */
export const unstable_settings = { anchor: 'index' };
