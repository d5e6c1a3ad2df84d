/** Checks what can be checked of the phone builds without Xcode or the Android SDK. */
import { rmSync } from 'node:fs';

import { checkAndroidProject } from './native-checks/check-android-project';
import { checkAutolinking } from './native-checks/check-autolinking';
import { checkBundles } from './native-checks/check-bundles';
import { checkIosProject } from './native-checks/check-ios-project';
import { checkNativeSyntax } from './native-checks/check-native-syntax';
import { copyProject, runTool } from './native-checks/project-tools';

function runCheck(title: string, findProblems: () => string[]): void {
  const problems = findProblems();
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

runCheck('Swift and Kotlin syntax', checkNativeSyntax);
runCheck('Autolinking of the local modules', checkAutolinking);

// Prebuild runs in a copy, so that it replaces no ios or android directory of a developer's build.
const projectCopy = copyProject();
try {
  runTool(['expo', 'prebuild', '--no-install'], projectCopy);
  runCheck('iOS project', () => checkIosProject(projectCopy));
  runCheck('Android project', () => checkAndroidProject(projectCopy));
} finally {
  rmSync(projectCopy, { recursive: true });
}

runCheck('Production bundles', checkBundles);
