import type { Timestamp } from '../../domain/time';

export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: Timestamp;
  endsAt: Timestamp;
  isAllDay: boolean;
  /** Minutes before `startsAt`. Android's form ignores them. */
  alarmOffsetsMin: number[];
}

export interface SystemCalendar {
  /** Opens the system's own event form, which needs no calendar permission. */
  openEventForm(event: CalendarEvent): Promise<void>;
}
