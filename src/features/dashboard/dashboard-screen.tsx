import { getDashboard } from '../../database/queries/dashboard';
import { formatDayAndMonth, formatWeekday } from '../../i18n/format-date';
import { LargeHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { AddDocumentButton } from '../documents/add-document-button';
import { EmptyLibrary } from '../documents/empty-library';
import { NotificationsOffBanner } from '../reminders/notifications-off-banner';
import { useNotificationPermission } from '../reminders/use-notification-permission';
import { useDatabaseQuery, useNow } from '../shared/use-database-query';
import { SyncWarningBanner } from '../sync/sync-warning-banner';
import { RecentDocuments } from './recent-documents';
import { ReviewPrompt } from './review-prompt';
import { TaskCountCards } from './task-count-cards';
import { TaskSections } from './task-sections';

export function DashboardScreen() {
  const locale = useLocale();
  const today = useNow().date;
  const dashboard = useDatabaseQuery(['dashboard'], getDashboard);
  const { permission } = useNotificationPermission();
  const { taskCounts, hasDocuments } = dashboard;
  const hasTasks = taskCounts.open + taskCounts.completed > 0;

  const header = (
    <LargeHeader
      title={locale.t('dashboard.title')}
      overline={`${formatWeekday(today, locale.language)} ${formatDayAndMonth(today, locale)}`}
    >
      <AddDocumentButton />
    </LargeHeader>
  );

  return (
    <ScrollScreen header={header}>
      {permission === 'denied' && taskCounts.upcoming > 0 && <NotificationsOffBanner />}
      <SyncWarningBanner />
      {(hasDocuments || hasTasks) && (
        <>
          <TaskCountCards counts={taskCounts} />
          <ReviewPrompt documentIds={dashboard.reviewDocumentIds} />
          <TaskSections dashboard={dashboard} />
        </>
      )}
      {hasDocuments ? (
        <RecentDocuments items={dashboard.recentDocuments} />
      ) : (
        <EmptyLibrary isCompact={hasTasks} />
      )}
    </ScrollScreen>
  );
}
