import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('the phone apps ask for the camera and nothing else', () => {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, args, { env }))._internal
    .modResults;

  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
  const asked = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});
