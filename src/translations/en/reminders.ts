export const reminders = {
  channelName: 'Reminders',
  expiry: {
    title: '{{childName}}: {{name}} expires {{timeToExpiry}}',
    body: 'Time to arrange a replacement.',
  },
  medicine: {
    title: '{{childName}}: {{name}}',
    body: 'Your {{time}} reminder. Tap to see the last recorded dose.',
  },
  oitPlan: {
    title: '{{childName}}: {{name}} OIT',
    body: 'Your {{time}} reminder. Tap to see the last recorded dose and your clinic’s rules.',
  },
  failures: {
    requestable: {
      title: 'Reminders aren’t on yet',
      description: 'Allow notifications to get them on this phone.',
    },
    denied: {
      title: 'Reminders are off on this phone',
      description:
        'Pipkin isn’t allowed to send notifications. Medicine warnings still show on Home.',
    },
    limitExceeded: {
      title: 'Some reminders aren’t set',
      description:
        'Pipkin can set {{maxCount}} at a time. Emergency device expiry comes first, then daily times.',
    },
    inexact: {
      title: 'Reminders may arrive late',
      description:
        'Android can hold back a dose reminder or the emergency timer by an hour. Allow “Alarms & reminders” for Pipkin to get them on time.',
    },
    error: {
      title: 'Some reminders couldn’t be set',
      description: 'Medicine warnings still show on Home.',
    },
  },
  backup: {
    title: 'Make sure the expiry reminder reaches you',
    calendar: 'A calendar event reminds you even if you change phone or remove Pipkin.',
    hibernation:
      'Android drops it if Pipkin isn’t opened for months. Turn off “Pause app activity if unused” or “Manage app if unused”.',
    openSettings: 'Open app settings',
    addEvent: 'Add to calendar',
    dismiss: 'Dismiss',
    calendarFailed: 'The calendar didn’t open. You can add the date there yourself.',
  },
  exactAlarms: {
    title: 'Get reminders on time?',
    allow: 'Allow on-time reminders',
    confirm: 'Open setting',
    cancel: 'Not now',
  },
  allow: 'Turn on reminders',
  openSettings: 'Open phone settings',
};
