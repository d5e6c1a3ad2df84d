import type { Page } from '@playwright/test';

import { UPGRADE_REASONS } from '../../src/domain/plan';
import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';

const url = '/upgrade?reason=document_limit';

const pressBuy = (page: Page) => page.getByRole('button', { name: /36\.99/ }).click();
const pressRestore = (page: Page, t: Translate) =>
  page.getByRole('button', { name: t('upgrade.restore') }).click();
const showPlanSection = (page: Page, t: Translate) =>
  page.getByText(t('upgrade.settings.restore'), { exact: true }).scrollIntoViewIfNeeded();

for (const reason of UPGRADE_REASONS) {
  defineState(`upgrade-reason-${reason.replaceAll('_', '-')}`, { url: `/upgrade?reason=${reason}` });
}

defineState('upgrade-price-loading', {
  url: '/upgrade',
  configure: ({ purchases }) => {
    purchases.getPrice = () => new Promise(() => undefined);
  },
});

defineState('upgrade-store-unreachable', {
  url,
  configure: ({ purchases }) => {
    purchases.isReachable = false;
  },
});

defineState('upgrade-buying', {
  url,
  configure: ({ purchases }) => {
    purchases.requestPurchase = () => new Promise(() => undefined);
  },
  reach: pressBuy,
});

defineState('upgrade-pending', {
  url,
  configure: ({ purchases }) => {
    purchases.paymentResult = 'pending';
  },
  reach: pressBuy,
});

defineState('upgrade-failed', {
  url,
  configure: ({ purchases }) => {
    purchases.paymentResult = 'declined';
  },
  reach: pressBuy,
});

defineState('upgrade-bought', { url, reach: pressBuy });

defineState('upgrade-nothing-to-restore', { url, reach: pressRestore });

defineState('plan-free-ai-off', {
  url: '/settings',
  configure: ({ analyzer }) => {
    analyzer.getAvailability = () => Promise.resolve('available');
  },
  reach: showPlanSection,
});

defineState('plan-paid-ai-unavailable', { url: '/settings?paid', reach: showPlanSection });

defineState('plan-paid-ai-on', {
  url: '/settings?paid',
  configure: ({ analyzer }) => {
    analyzer.getAvailability = () => Promise.resolve('available');
  },
  reach: (page, t) => page.getByRole('switch', { name: t('upgrade.ai.title') }).click(),
});
