import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentType } from 'react';
import { createServices } from './create-services';
import type { Device } from './device/device';
import { ServicesContext, type Services } from './services';

/** Builds the app around the Device and the server address that an entry point hands in. */
export function createRootComponent(device: Device, apiUrl: string): ComponentType {
  const pendingServices = createServices(device, apiUrl);

  return function Root() {
    const [services, setServices] = useState<Services>();
    useEffect(() => void pendingServices.then(setServices), []);
    if (!services) return null;

    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ExpoRoot context={require.context('./app')} />
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
