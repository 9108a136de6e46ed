export { RegisterScreen as default } from '../features/access/register-screen';
