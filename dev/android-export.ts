import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ANDROID_PROJECT, runExpo } from './expo';

export const RELEASE_API_URL = 'https://api.distributor.example';

/** Builds the release bundle, and returns the size of its Hermes bytecode and its source files. */
export async function exportAndroidBundle(
  apiUrl: string,
): Promise<{ byteCount: number; sources: string[] }> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'android-export-'));
  try {
    const args = [
      'export',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ];
    await runExpo(ANDROID_PROJECT, args, apiUrl);
    const paths = await readdir(outputDirectory, { recursive: true });
    const bytecodePath = join(outputDirectory, paths.find((path) => path.endsWith('.hbc')) ?? '');
    const { sources } = JSON.parse(await readFile(`${bytecodePath}.map`, 'utf8')) as {
      sources: string[];
    };
    return { byteCount: (await stat(bytecodePath)).size, sources };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
