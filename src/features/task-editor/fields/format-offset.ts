import { MINUTES_PER_DAY } from '../../../domain/time';
import type { Translate } from '../../../i18n/translator';

const UNITS = [
  { key: 'tasks.offsets.weeks', minuteCount: 7 * MINUTES_PER_DAY },
  { key: 'tasks.offsets.days', minuteCount: MINUTES_PER_DAY },
  { key: 'tasks.offsets.hours', minuteCount: 60 },
] as const;

/** `30 days`, in the largest unit that divides `offsetMin`. */
export function formatDuration(offsetMin: number, t: Translate): string {
  const unit = UNITS.find(({ minuteCount }) => offsetMin % minuteCount === 0);
  return unit
    ? t(unit.key, { count: offsetMin / unit.minuteCount })
    : t('tasks.offsets.minutes', { count: offsetMin });
}

/** `30 days before` */
export function formatOffset(offsetMin: number, t: Translate): string {
  return t('tasks.offsets.before', { duration: formatDuration(offsetMin, t) });
}
