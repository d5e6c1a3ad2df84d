import type { ReactNode } from 'react';

import { RenewalOfferHost } from '../tasks/renewal-offer';
import { NotificationResponseHandler } from './notification-response-handler';
import { PermissionPrompt } from './permission-prompt';

/** The parts of tasks and reminders that belong to no single screen. It wraps the navigator. */
export function ReminderHost({ children }: { children: ReactNode }) {
  return (
    <RenewalOfferHost>
      {children}
      <NotificationResponseHandler />
      <PermissionPrompt />
    </RenewalOfferHost>
  );
}
