import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };

const PRODUCTION_ENTRY = new URL('../server/main.ts', import.meta.url);

/** The options that `npm start` gives to Node. */
const NODE_ARGUMENTS = manifest.scripts.start.split(' ').slice(2, -1);

export interface ServerProcess extends AsyncDisposable {
  url: string;
  pid: number | undefined;
  /** Sends `signal`, and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs an entry point as a child process, with no settings but `settings`, until it listens. */
export async function startServerProcess(
  settings: Record<string, string>,
  entry = PRODUCTION_ENTRY,
): Promise<ServerProcess> {
  const connectionVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$|HOME$)/.test(name),
  );
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, fileURLToPath(entry)], {
    // Not the project's root, whose .env may name real services.
    cwd: new URL('.', entry),
    env: { ...Object.fromEntries(connectionVariables), PORT: '0', ...settings },
  });
  const closed = once(child, 'close');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl(chunk: Buffer) {
      const loggedUrl = /"url":"(.+?)"/.exec(chunk.toString())?.[1];
      if (!loggedUrl) return;
      child.stdout.off('data', findUrl).resume();
      resolve(loggedUrl);
    });
    child.once('close', (exitCode) =>
      reject(new Error(`exit code ${String(exitCode)}: ${errorOutput}`)),
    );
  });

  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }
  return {
    url,
    pid: child.pid,
    stop,
    async [Symbol.asyncDispose]() {
      await stop();
    },
  };
}
