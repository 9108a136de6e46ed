import JailMonkey from 'jail-monkey';

/**
 * `isJailBroken` is also true for test keys, debuggable properties and writable mounts, which cheap
 * phones ship with. Only evidence of a way to become root counts here.
 *
 * jail-monkey is pinned to 2.8.5: 3.0.0 no longer exports these results, and its replacement casts
 * their nested map to a Boolean, which throws.
 */
export function isRooted(): boolean {
  if (!JailMonkey.isJailBroken()) return false;
  const results = JailMonkey.androidRootedDetectionMethods;
  if (!results) return true;
  const { rootBeer } = results;
  return (
    results.jailMonkey ||
    rootBeer.detectRootManagementApps ||
    rootBeer.checkForSuBinary ||
    rootBeer.checkSuExists ||
    rootBeer.checkForRootNative ||
    rootBeer.checkForMagiskBinary
  );
}
