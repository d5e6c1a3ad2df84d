export const en = {
  channelName: 'Reminders',
  actions: { done: 'Done', snooze: 'Snooze' },
  due: {
    dateAndTime: '{{date}} at {{time}}',
    today: 'Due today, {{deadline}}',
    tomorrow: 'Due tomorrow, {{deadline}}',
    inDays_one: 'Due in {{count}} day, on {{deadline}}',
    inDays_other: 'Due in {{count}} days, on {{deadline}}',
    late: 'Was due on {{deadline}}',
    unconfirmed: 'May be due on {{deadline}}. Check the date on the document.',
  },
  notice: {
    title: 'More reminders are waiting',
    body: 'Open the app once so that they keep arriving.',
  },
  snoozed: 'You will be reminded again on {{date}} at {{time}}.',
  prompt: {
    title: 'Get reminded in time',
    message: 'Allow notifications to hear about a bill or a renewal before it is due. We send nothing else.',
    preview: 'On {{date}} at {{time}} you would get:',
    allow: 'Turn on reminders',
    dismiss: 'Not now',
  },
  warnings: {
    permission: { title: 'Notifications are off', message: 'You will not be reminded of any deadline.' },
    exactAlarms: {
      title: 'This reminder may be late',
      message: 'Android can delay it by up to an hour until you allow “Alarms & reminders”.',
    },
    hibernation: {
      title: 'This reminder is months away',
      message: 'Android stops the reminders of unused apps. Turn off “Pause app activity if unused”.',
    },
  },
  settings: {
    section: 'Reminders',
    on: 'On',
    off: 'Off',
    notifications: {
      title: 'Notifications',
      granted: 'You are reminded before each deadline.',
      requestable: 'Tap to allow them.',
      denied: 'Tap to turn them on in the system settings.',
    },
    exactAlarms: {
      title: 'Exact timing',
      on: 'Reminders arrive on the minute.',
      off: 'Reminders can be an hour late. Tap to allow “Alarms & reminders”.',
    },
    hibernation: {
      title: 'Long-term reminders',
      on: 'They arrive even if you do not open the app for months.',
      off: 'Android stops them after a few months without use. Tap, then turn off “Pause app activity if unused”.',
    },
  },
};
