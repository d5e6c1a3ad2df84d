export interface ReminderServices {}
