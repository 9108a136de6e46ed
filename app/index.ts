import { registerRootComponent } from 'expo';
import { androidDevice } from './src/device/android/android-device';
import { createRootComponent } from './src/root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

registerRootComponent(createRootComponent(androidDevice, apiUrl));
