import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that is removed after the current test, and returns its path. */
export function writeTemporaryFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'pos-admin-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'file.csv');
  writeFileSync(path, content);
  return path;
}
