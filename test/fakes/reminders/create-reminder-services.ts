export { createDevReminderServices as createFakeReminderServices } from '../../../dev/reminders/create-reminder-services';
