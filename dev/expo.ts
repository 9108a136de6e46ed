import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const ANDROID_PROJECT = fileURLToPath(new URL('../app', import.meta.url));
export const BROWSER_PROJECT = fileURLToPath(new URL('browser', import.meta.url));

/** Starts the Expo CLI without network access, telemetry or prompts. The caller reads its stderr. */
export function spawnExpo(projectDirectory: string, args: string[], apiUrl: string) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

export async function runExpo(
  projectDirectory: string,
  args: string[],
  apiUrl: string,
): Promise<void> {
  const expo = spawnExpo(projectDirectory, args, apiUrl);
  const [errorOutput] = await Promise.all([text(expo.stderr), once(expo, 'exit')]);
  if (expo.exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${errorOutput}`);
}
