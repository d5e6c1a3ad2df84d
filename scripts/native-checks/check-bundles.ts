import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, listFiles, runTool } from './project-tools';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\/|\.test\.tsx?$|node_modules\/(sql\.js|tesseract\.js)\//;

function checkBundle(outputDirectory: string, platform: string): string[] {
  const [bundlePath] = listFiles(path.join(outputDirectory, '_expo/static/js', platform), '.js');
  if (!bundlePath) return [`No ${platform} bundle was exported`];
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(
    `     ${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of JavaScript, ${sources.length} modules`,
  );
  if (!sources.includes('/src/platform/platform-services.ts'))
    return [`The ${platform} bundle lacks the platform services`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
}

export function checkBundles(): string[] {
  const outputDirectory = createTemporaryDirectory();
  try {
    // Without bytecode, because the Hermes compiler has no binary for Linux on Arm.
    runTool(['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
    return ['ios', 'android'].flatMap((platform) => checkBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
