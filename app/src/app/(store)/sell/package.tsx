export { PackageScreen as default } from '../../../features/sell/package-screen';
