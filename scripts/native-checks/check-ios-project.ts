import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { LANGUAGES } from '../../src/domain/language';
import { compareLists, listFiles, listUnmetConditions } from './project-tools';

const APP_GROUP = 'group.app.documentreminder';
const WIDGET_TARGET_NAME = 'TasksWidgetExtension';
const EXPECTED_USAGE_KEYS = [
  // The app never requests calendar access, but App Store Connect requires these of any binary that can.
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function checkIosProject(projectDirectory: string): string[] {
  const readText = (relativePath: string) =>
    readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8');
  const readPlist = (relativePath: string) =>
    plist.parse(readText(relativePath)) as Record<string, string[] | undefined>;
  const hasAppGroup = (entitlementsPath: string) =>
    readPlist(entitlementsPath)['com.apple.security.application-groups']?.includes(APP_GROUP) === true;
  const namesAppGroup = (filePath: string) => readFileSync(filePath, 'utf8').includes(APP_GROUP);

  const usageKeys = Object.keys(readPlist('DocumentReminder/Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  const untranslatedProblems = LANGUAGES.flatMap((language) => {
    const strings = readText(`DocumentReminder/Supporting/${language}.lproj/InfoPlist.strings`);
    return ['CFBundleDisplayName', ...usageKeys]
      .filter((key) => !strings.includes(key))
      .map((key) => `${key} has no ${language} text`);
  });

  return [
    ...compareLists('usage description', usageKeys, EXPECTED_USAGE_KEYS),
    ...untranslatedProblems,
    ...listUnmetConditions({
      'The app must use the scene life cycle, or a build with Xcode 27 does not launch':
        'UIApplicationSceneManifest' in readPlist('DocumentReminder/Info.plist'),
      'The Xcode project must have the widget target': readText(
        'DocumentReminder.xcodeproj/project.pbxproj',
      ).includes(`${WIDGET_TARGET_NAME}.appex`),
      'The app must have the app group entitlement': hasAppGroup(
        'DocumentReminder/DocumentReminder.entitlements',
      ),
      'The widget must have the app group entitlement': hasAppGroup(
        `.targets/${WIDGET_TARGET_NAME}/generated.entitlements`,
      ),
      'The app must write to the app group': listFiles('src/platform/widgets', '.ts').some(namesAppGroup),
      'The widget must read from the app group': listFiles('targets/widget', '.swift').some(namesAppGroup),
      'The privacy manifest must declare no collected data':
        readPlist('DocumentReminder/PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes?.length === 0,
    }),
  ];
}
