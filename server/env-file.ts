import { existsSync } from 'node:fs';

/** Loads `.env` from the working directory, if there is one. The environment takes precedence. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}
