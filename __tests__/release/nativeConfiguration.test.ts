import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '@/package-lock.json';

interface NativeConfiguration {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown> };
}

/** The manifests of a package that Gradle merges into a release build. */
const MANIFEST_PATHS = ['android', 'ReactAndroid'].flatMap((directory) => [
  `${directory}/src/main/AndroidManifest.xml`,
  `${directory}/src/main/AndroidManifestNew.xml`,
  `${directory}/src/release/AndroidManifest.xml`,
]);
const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

function introspectConfiguration(appVariant: string | undefined): NativeConfiguration {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
  return JSON.parse(output)._internal.modResults;
}

function listLibraryPermissions(): string[] {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .flatMap((directory) => MANIFEST_PATHS.map((manifest) => path.join(directory, manifest)))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map((match) => match[1]);
}

/** Applies the manifest merger's rule: `tools:node="remove"` drops a permission from any source. */
function listMergedPermissions({ android }: NativeConfiguration): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions];
}

describe('the scan of library manifests', () => {
  it('finds the permission that expo-haptics declares', () => {
    expect(listLibraryPermissions()).toContain('android.permission.VIBRATE');
  });
});

describe('the release configuration', () => {
  let configuration: NativeConfiguration;
  beforeAll(() => {
    configuration = introspectConfiguration(undefined);
  });

  it("requests no Android permission, libraries' manifests included", () => {
    expect(listMergedPermissions(configuration)).toEqual([]);
  });

  it('adopts the scene life cycle that iOS 27 requires', () => {
    const sceneManifest = configuration.ios.infoPlist.UIApplicationSceneManifest;
    expect(JSON.stringify(sceneManifest)).toContain('EXExpoAppSceneDelegate');
  });

  it('has no iOS usage description', () => {
    const keys = Object.keys(configuration.ios.infoPlist);
    expect(keys).toContain('CFBundleDisplayName');
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });
});

describe('the development configuration', () => {
  it('requests only INTERNET, to reach Metro', () => {
    const configuration = introspectConfiguration('development');
    expect(listMergedPermissions(configuration)).toEqual(['android.permission.INTERNET']);
  });
});
