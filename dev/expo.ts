import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const PROJECT_DIRECTORIES = {
  android: fileURLToPath(new URL('../app', import.meta.url)),
  browser: fileURLToPath(new URL('browser', import.meta.url)),
};

type ExpoProject = keyof typeof PROJECT_DIRECTORIES;

/** Starts the Expo CLI without network access, telemetry or prompts. Only its errors are shown. */
export function spawnExpo(project: ExpoProject, args: string[], apiUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORIES[project],
    stdio: ['ignore', 'ignore', 'inherit'],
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

export async function runExpo(project: ExpoProject, args: string[], apiUrl: string): Promise<void> {
  const expo = spawnExpo(project, args, apiUrl);
  await once(expo, 'exit');
  if (expo.exitCode !== 0)
    throw new Error(`expo ${args.join(' ')} failed for the ${project} project`);
}
