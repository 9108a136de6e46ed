import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createServices } from '../src/create-services';
import { androidDevice } from '../src/device/android/android-device';
import { ServicesProvider } from '../src/services';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
configure({ asyncUtilTimeout: 60_000 });

const server = fork(`${__dirname}/../../server/test/system-process.ts`, {
  execArgv: ['--import', 'tsx'],
});
const serverReady = once(server, 'message');
afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

it('sells a top-up through the real routes, the Android Device and a real server', async () => {
  const [{ url, terminalId }] = await serverReady;
  globalThis.fetch = globalThis.nodeFetch;
  globalThis.WebSocket = jest.requireActual('ws');
  const services = await createServices(androidDevice, url);
  render(
    <ServicesProvider services={services}>
      <ExpoRoot context={getMockContext(`${__dirname}/../src/app`)} location="/" />
    </ServicesProvider>,
  );
  const user = userEvent.setup();
  const fillField = async (label, text) => user.paste(await screen.findByLabelText(label), text);
  const press = async (role, name) =>
    user.press(await screen.findByRole(role, { name, disabled: false }));

  await fillField('Terminal ID', terminalId);
  await fillField('PIN', '2580');
  await press('button', 'Sign in');
  await press('button', 'Top-up');
  await press('radio', /Aura/);
  await fillField('Phone number', '222 123 4567');
  await fillField('Repeat the number', '2221234567');
  await press('radio', '$20.00');
  await press('button', 'Continue');
  await fillField('PIN', '2580');
  await press('button', 'Send');

  expect(await screen.findByText('OP-884120')).toBeOnTheScreen();
  expect(await screen.findByText('$80.00')).toBeOnTheScreen();
  const { token } = services.session.store.getState().session;
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toContain(token);

  screen.unmount();
  services.queryClient.clear();
});
