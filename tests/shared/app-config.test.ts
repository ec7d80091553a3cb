import { execSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';

let infoPlist, androidManifest;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

it('declares only the iOS permissions that the app uses', () => {
  const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(permissions.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    // The development client finds Metro with it.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('declares only the Android permissions that the app uses', () => {
  const permissions = androidManifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});
