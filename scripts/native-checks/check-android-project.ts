import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';
import { listAndroidLibraryDirectories } from './linked-packages';
import { compareLists, listUnmetConditions } from './project-tools';

/** Each permission that the app may request, with its use. */
const EXPECTED_PERMISSIONS = {
  'android.permission.ACCESS_NETWORK_STATE': 'The constraints of the background task',
  'android.permission.CAMERA': 'Scanning',
  'android.permission.DETECT_SCREEN_CAPTURE': 'expo-screen-capture registers its callback at launch',
  'android.permission.INTERNET': 'Google Play Billing, and the bundler in a debug build',
  'android.permission.POST_NOTIFICATIONS': 'Reminders',
  'android.permission.READ_EXTERNAL_STORAGE': 'Photo import on Android 12 and earlier',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Restoring reminders after a restart',
  'android.permission.SCHEDULE_EXACT_ALARM': 'Reminders at their exact time',
  'android.permission.USE_BIOMETRIC': 'App lock',
  'android.permission.USE_FINGERPRINT': 'App lock on Android 8',
  'android.permission.VIBRATE': 'Haptics',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'The photo picker requests it on Android 10 and earlier',
  'com.android.vending.BILLING': 'The purchase',
};

function listPermissionElements(manifestPath: string): { name: string; isRemoved: boolean }[] {
  const elements = readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map((element) => ({
    name: /android:name="([^"]+)"/.exec(element)?.[1] ?? element,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

/** Merges the manifests of the app and its linked packages. Those of Maven dependencies are not available. */
function listRequestedPermissions(appDirectory: string): string[] {
  const elements = [appDirectory, ...listAndroidLibraryDirectories()]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(listPermissionElements);
  const removedNames = elements.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  return elements.map(({ name }) => name).filter((name) => !removedNames.includes(name));
}

export function checkAndroidProject(projectDirectory: string): string[] {
  const gradleProperties = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  const manifest = readFileSync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const permissions = listRequestedPermissions(path.join(projectDirectory, 'android/app'));
  return [
    ...compareLists('permission', permissions, Object.keys(EXPECTED_PERMISSIONS)),
    ...listUnmetConditions({
      'The widget image provider that any app can read must be removed': manifest.includes(
        'RNWidgetImageProvider" tools:node="remove"',
      ),
      'The barcode scanner, which links ML Kit, must be off': gradleProperties.includes(
        'expo.camera.barcode-scanner-enabled=false',
      ),
      'expo-camera must build from source, because its prebuilt library links ML Kit':
        packageJson.expo.autolinking.android.buildFromSource.includes('expo-camera'),
    }),
  ];
}
