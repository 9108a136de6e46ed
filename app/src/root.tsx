import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentType } from 'react';
import { createServices } from './create-services';
import type { Device } from './device/device';
import { ServicesProvider, type Services } from './services';

/** Builds the app around the Device and the server address that an entry point hands in. */
export function createRootComponent(device: Device, apiUrl: string): ComponentType {
  const pendingServices = createServices(device, apiUrl);

  return function Root() {
    const [services, setServices] = useState<Services>();
    useEffect(() => void pendingServices.then(setServices), []);
    if (!services) return null;

    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesProvider>
    );
  };
}
