import type { Page } from '@playwright/test';

import { deriveId } from '../../src/domain/derive-id';
import { getDirection, type Language } from '../../src/domain/language';
import { TASK_FILTERS } from '../../src/domain/task-state';
import { defineState } from './define-state';

const SWIPE_DISTANCE = 110;

/** Drags the second row by `distance` in the reading direction, and holds it there. */
async function holdSwipe(page: Page, language: Language, distance: number): Promise<void> {
  const checkboxBounds = await page.getByRole('checkbox').nth(1).boundingBox();
  const [x, y] = [(checkboxBounds?.x ?? 0) + 10, (checkboxBounds?.y ?? 0) + 20];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (getDirection(language) === 'rtl' ? -distance : distance), y, { steps: 8 });
}

for (const filter of TASK_FILTERS) {
  defineState(`tasks-${filter}`, { url: `/tasks?samples&filter=${filter}` });
  defineState(`tasks-${filter}-empty`, { url: `/tasks?filter=${filter}` });
}

defineState('tasks-swipe-complete', {
  url: '/tasks?samples',
  reach: (page, _t, language) => holdSwipe(page, language, SWIPE_DISTANCE),
});

defineState('tasks-swipe-delete', {
  url: '/tasks?samples',
  reach: (page, _t, language) => holdSwipe(page, language, -SWIPE_DISTANCE),
});

defineState('tasks-undo', {
  url: '/tasks?samples',
  reach: (page) => page.getByRole('checkbox').nth(1).click(),
});

defineState('tasks-selected', {
  url: '/tasks?samples',
  async reach(page, t) {
    await page.setViewportSize({ width: 1080, height: 844 });
    await page.getByText(t('tasks.noSelection.title')).waitFor();
    await page.getByText(t('tasks.row.inDays', { count: 3 })).click();
  },
});

defineState('tasks-renewal-offer', {
  url: `/task/${deriveId('emirates-id', 'task', 'renew')}?samples`,
  reach: (page, t) => page.getByRole('button', { name: t('tasks.editor.complete') }).click(),
});
