import { useSegments } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { toZonedTime } from '../../domain/time';
import { formatShortDate, formatTime } from '../../i18n/format-date';
import { Button } from '../../ui/controls/button';
import { IconTile } from '../../ui/icon-tile';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import {
  dismissPermissionPrompt,
  findPromptNotification,
} from '../../use-cases/reminders/notification-permission';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useDatabaseQuery } from '../shared/use-database-query';
import { useNotificationPermission } from './use-notification-permission';

/** Returns true for the tabs and Document detail, where a sheet interrupts no capture, form or purchase. */
function isIdleRoute(segments: readonly string[]): boolean {
  return segments[0] === '(tabs)' || segments.join('/') === 'document/[id]';
}

/** Gives the reason for the notification permission once, when the first reminder is needed. */
export function PermissionPrompt() {
  const segments = useSegments();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    permission === 'requestable' && isIdleRoute(segments) && <PermissionSheet onAllow={requestPermission} />
  );
}

function PermissionSheet({ onAllow }: { onAllow: () => void }) {
  const services = useServices();
  const { t, language, calendar } = useLocale();
  const notification = useDatabaseQuery(['permission-prompt', language, calendar], (database, now) =>
    findPromptNotification(database, now, { language, calendar }),
  );
  const dismiss = useAction(() => dismissPermissionPrompt(services));
  if (!notification) return null;
  const now = services.clock.getNow();
  const triggerTime = toZonedTime(notification.triggerAt, now.timeZone);

  return (
    <Sheet
      title={t('reminders.prompt.title')}
      message={t('reminders.prompt.message')}
      onClose={dismiss.run}
      hidesCloseButton
    >
      <Text variant="caption" weight="semibold" color="textSecondary" centered>
        {t('reminders.prompt.preview', {
          date: formatShortDate(triggerTime.date, { language, calendar }, now.date),
          time: formatTime(triggerTime, language),
        })}
      </Text>
      <Card>
        <ListRow
          title={notification.title}
          subtitle={notification.body}
          leading={<IconTile icon={Bell} tone="warning" />}
        />
      </Card>
      <Button
        label={t('reminders.prompt.allow')}
        onPress={() => {
          dismiss.run();
          onAllow();
        }}
      />
      <Button label={t('reminders.prompt.dismiss')} variant="neutral" onPress={dismiss.run} />
    </Sheet>
  );
}
