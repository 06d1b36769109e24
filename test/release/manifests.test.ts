// The manifests that a phone build would get.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
const MODULES = join(ROOT, 'node_modules');
let generated;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [join(MODULES, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(ROOT, 'apps/mobile'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  generated = JSON.parse(output.toString())._internal.modResults;
}, 60_000);

/** Gradle merges these into the app's own manifest. */
function permissionsOfLibraries() {
  return readdirSync(MODULES)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(join(MODULES, name)).map((inner) => join(name, inner))
        : name,
    )
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.*?)"/g),
    ])
    .map(([, name]) => name);
}

it('Android asks only for what the app uses, and makes no cloud backup', () => {
  const { manifest } = generated.android.manifest;
  const asked = new Set(permissionsOfLibraries());
  for (const { $ } of manifest['uses-permission'])
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  // Before Android 10, the image picker needs the last of these to take a photo.
  const used = ['INTERNET', 'ACCESS_NETWORK_STATE', 'CAMERA', 'WRITE_EXTERNAL_STORAGE'];
  expect(asked).toEqual(new Set(used.map((name) => `android.permission.${name}`)));
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('iOS explains the camera and photos in our words, and allows no plain http', () => {
  const { infoPlist, expoPlist } = generated.ios;
  expect(
    Object.fromEntries(
      Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    ),
  ).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Gistling/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Gistling/),
  });
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(expoPlist.EXUpdatesEnabled).toBe(false);
});

it('iOS has the scene manifest without which iOS 27 does not launch an app', () => {
  expect(generated.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});
