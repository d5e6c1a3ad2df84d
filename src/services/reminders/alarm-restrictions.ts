/** A value is null when the system has no such restriction, as on iOS and before Android 12. */
export interface AlarmRestrictionStatus {
  /** When false, a reminder can arrive up to an hour late. */
  canScheduleExactAlarms: boolean | null;
  /** When false, the system cancels all reminders after the app has been unused for some months. */
  isExemptFromHibernation: boolean | null;
}

export interface AlarmRestrictions {
  getStatus(): AlarmRestrictionStatus;
  openExactAlarmSettings(): Promise<void>;
}
