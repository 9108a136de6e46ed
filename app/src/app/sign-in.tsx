export { SignInScreen as default } from '../features/access/sign-in-screen';
