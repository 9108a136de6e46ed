import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '../../app/src/root';
import { browserDevice } from './browser-device';

// An export for tests has no address built in, and is served by the API's own origin.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;

registerRootComponent(createRootComponent(browserDevice, apiUrl));
