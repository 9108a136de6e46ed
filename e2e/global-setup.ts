export { exportBrowserApp as default } from '../dev/browser-export';
