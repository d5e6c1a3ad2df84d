import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { listLinkedExpoModules } from './linked-packages';

const SOURCE_DIRECTORY_BY_PLATFORM = { apple: 'ios', android: 'android' };

export function checkAutolinking(): string[] {
  return Object.entries(SOURCE_DIRECTORY_BY_PLATFORM).flatMap(([platform, sourceDirectory]) => {
    const linkedNames = listLinkedExpoModules(platform).map(({ packageName }) => packageName);
    return readdirSync('modules')
      .filter(
        (name) => existsSync(path.join('modules', name, sourceDirectory)) && !linkedNames.includes(name),
      )
      .map((name) => `modules/${name} is not linked on ${platform}`);
  });
}
