import { expect, test } from '@playwright/test';

/** The engine adapters are excepted: they are part of the services, and load their models on first use. */
const DEFERRED_MODULE_PATH = /src\/(analysis|recognition)\/(?!engines\/)/;

test('evaluates no analysis table or recognition model before the first screen', async ({ page }) => {
  await page.goto('/');
  await page.getByText('No documents yet').waitFor();

  // In a development bundle, Metro's `require` lists every module with its path and state.
  const evaluatedPaths = await page.evaluate(() =>
    [...globalThis.__r.getModules().values()]
      .filter((module) => module.isInitialized)
      .map((module) => module.verboseName),
  );

  expect(evaluatedPaths).toContainEqual(expect.stringContaining('src/features/dashboard/'));
  expect(evaluatedPaths.filter((path) => DEFERRED_MODULE_PATH.test(path))).toEqual([]);
});
