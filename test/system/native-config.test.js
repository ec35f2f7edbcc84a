import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://sullam.example.org',
};
const config = JSON.parse(execSync('npx expo config --type introspect --json', { env }));
const { ios, android } = config._internal.modResults;

test('the iPhone app has the scene life cycle, and may run its background task', () => {
  const { UIApplicationSceneManifest: scenes, UIBackgroundModes: modes } = ios.infoPlist;
  const [scene] = scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.ok(modes.includes('processing'));
});

test('both stores get one build number, which is the runtime version', () => {
  const build = String(config.android.versionCode);
  assert.match(build, /^\d+$/);
  assert.deepEqual(
    [ios.infoPlist.CFBundleVersion, ios.expoPlist.EXUpdatesRuntimeVersion, config.runtimeVersion],
    [build, build, build],
  );
});

test('the apps ask only for what they use', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) =>
      [$['android:name'].split('.').pop(), $['android:maxSdkVersion']].join(' ').trim(),
    );
  assert.deepEqual(asked.sort(), [
    'CAMERA',
    'INTERNET',
    // The photo picker needs these two on older phones.
    'READ_EXTERNAL_STORAGE 32',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE 32',
  ]);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
});

// Gradle merges each library's own manifest into the app's.
test('the libraries add no permission that the app does not use', () => {
  const settled = android.manifest.manifest['uses-permission'].map(({ $ }) => $['android:name']);
  const added = config._internal.autolinkedModules
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (path) =>
        readFileSync(path, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
    )
    .filter((name) => !settled.includes(name));
  assert.deepEqual([...new Set(added)].map((name) => name.split('.').pop()).sort(), [
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    // The background task is scheduled again after a restart.
    'RECEIVE_BOOT_COMPLETED',
  ]);
});

test('ESLint refuses what Hermes lacks, wherever a phone would run it', async () => {
  const code = 'export const all = [[].toSorted(), Object.groupBy, Intl.ListFormat, crypto];\n';
  const eslint = new ESLint();
  const refusedIn = async (filePath) =>
    (await eslint.lintText(code, { filePath }))[0].messages.filter(({ message }) =>
      /Hermes/.test(message),
    ).length;
  const files = [
    'src/shared/a.js',
    'packages/ledger/src/a.js',
    'src/shared/a.web.js',
    'server/src/a.js',
  ];
  assert.deepEqual(await Promise.all(files.map(refusedIn)), [4, 4, 0, 0]);
});
