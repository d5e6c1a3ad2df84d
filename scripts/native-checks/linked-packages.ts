import { runTool } from './project-tools';

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(runTool(['expo-modules-autolinking', command, '--platform', platform, '--json']));
}

export function listLinkedExpoModules(platform: string): ExpoModule[] {
  return (runAutolinking('resolve', platform) as { modules: ExpoModule[] }).modules;
}

/** Returns the Gradle project directory of each library that the Android build links. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking('react-native-config', 'android') as ReactNativeConfig;
  return [
    ...listLinkedExpoModules('android').flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
