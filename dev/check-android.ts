// Checks what can be built for Android without its SDK: the release bundle and the native project.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportAndroidBundle, RELEASE_API_URL } from './android-export';
import { ANDROID_PROJECT, runExpo } from './expo';

/** The app's own manifest and those of these libraries, which Gradle merges. */
async function listGrantedPermissions(appManifest: string): Promise<string[]> {
  const packageJson = await readFile(join(ANDROID_PROJECT, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(packageJson) as { dependencies: Record<string, string> };
  const libraryManifests = await Promise.all(
    Object.keys(dependencies).map((name) => {
      const url = new URL(
        `../node_modules/${name}/android/src/main/AndroidManifest.xml`,
        import.meta.url,
      );
      return readFile(url, 'utf8').catch(() => '');
    }),
  );
  const declarations = [
    ...[appManifest, ...libraryManifests]
      .join()
      .matchAll(/<uses-permission[^>]*permission\.(\w+)"[^>]*>/g),
  ];
  const getNames = (matches: RegExpExecArray[]) => matches.map(([, name = '']) => name);
  const removedNames = getNames(
    declarations.filter(([tag]) => tag.includes('tools:node="remove"')),
  );
  return [...new Set(getNames(declarations))].filter((name) => !removedNames.includes(name)).sort();
}

/** Generates the project in a copy of the app, since prebuild also edits package.json. */
async function generateManifest(): Promise<string> {
  const directory = await mkdtemp(fileURLToPath(new URL('../.prebuild-', import.meta.url)));
  try {
    for (const name of ['package.json', 'app.config.ts', 'assets']) {
      await cp(join(ANDROID_PROJECT, name), join(directory, name), { recursive: true });
    }
    await runExpo(
      directory,
      ['prebuild', '--platform', 'android', '--no-install'],
      RELEASE_API_URL,
    );
    return await readFile(join(directory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  } finally {
    await rm(directory, { recursive: true });
  }
}

await assert.rejects(exportAndroidBundle('http://api.distributor.example'), /needs an https:/);
console.log('A release build refuses an address that is not HTTPS.');

const { sources, byteCount } = await exportAndroidBundle(RELEASE_API_URL);
const projectSources = sources.filter((path) => !path.includes('node_modules'));
assert.ok(projectSources.some((path) => path.endsWith('android-device.ts')));
assert.deepEqual(
  projectSources.filter((path) => /(^|\/)(dev|server|e2e|test)\//.test(path)),
  [],
);
console.log(`The Android bundle has ${byteCount} bytes, and nothing from dev/, server/ or tests.`);

const manifest = await generateManifest();
const permissions = await listGrantedPermissions(manifest);
assert.deepEqual(permissions, ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'POST_NOTIFICATIONS']);
assert.match(manifest, /android:allowBackup="false"/);
assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
console.log(`The Android project has no backup, and asks for ${permissions.join(', ')}.`);
