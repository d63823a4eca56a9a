export const files = {
  backup: {
    title: 'Backup',
    about:
      'Your data stays on this device. A backup file holds your exams, profile and plan, and is the way to a new phone.',
    action: { share: 'Back up', phone: 'Back up to phone' },
    first: 'Back up first',
    last: 'Last backup: {{date}}',
    never: 'No backup yet',
    done: 'Backup file made',
    unreadable: 'No backup was made, because stored data could not be read.',
    nothing: 'There is nothing to back up yet.',
    reminder: 'You have exams with no backup.',
    dismiss: 'Dismiss the backup reminder'
  },
  restore: {
    open: 'Restore a backup',
    holds: 'Backup of {{date}}',
    replaces: 'It replaces',
    noProfile: 'No profile',
    noPlan: 'No graduation plan',
    plan_zero: 'Graduation plan',
    plan_one: 'Graduation plan, with {{count}} exam to take',
    plan_other: 'Graduation plan, with {{count}} exams to take',
    warning: 'Your exams, profile and plan will all be replaced. You can undo it straight afterwards.',
    lostDegrees_one: '{{count}} degree would be lost: {{name}}',
    lostDegrees_other: '{{count}} degrees would be lost',
    addMissing: 'You can also add just a degree that you lack. Nothing is then replaced.',
    addNamed: 'Add {{name}}',
    addKnown: 'You have some of these exams already. Added as another degree, they would be in both.',
    losesNothing: 'No exam would be lost.',
    lost_one: '{{count}} exam would be lost',
    lost_other: '{{count}} exams would be lost',
    changed_one: '{{count}} exam would change to the backup’s version',
    changed_other: '{{count}} exams would change to the backup’s version',
    lostPlanned_one: '{{count}} exam to take would be lost',
    lostPlanned_other: '{{count}} exams to take would be lost',
    warningAll: 'All {{count}} of your degrees will be replaced. You can undo it straight afterwards.',
    addText: 'If this backup is of an earlier degree, add it beside what you have. Nothing is then replaced.',
    add: 'Add as another degree',
    changedPlanned_one: '{{count}} exam to take would change to the backup’s version',
    changedPlanned_other: '{{count}} exams to take would change to the backup’s version',
    deadlines_one: '{{count}} deadline would be lost or changed',
    deadlines_other: '{{count}} deadlines would be lost or changed',
    replacesNothing: 'The app is empty, so nothing is replaced.',
    replacesUnread:
      'Some stored data cannot be read now. Any exams in it are kept, and come back once it can be.',
    action: 'Restore',
    replace: 'Replace and restore',
    done: 'Backup restored',
    refused: 'Nothing was restored',
    pickAgain: 'Choose another file',
    error: {
      tooLarge: 'The file is larger than any backup of this app.',
      unreadable: 'The file could not be opened. Choose the backup again.',
      cutShort: 'This backup is cut short or garbled. Copy it to this device again, or choose another.',
      foreign: 'This file is not a backup of this app. Choose one named exam-record-….json.',
      newer: 'This backup comes from a newer version of the app. Update the app, then restore it.',
      damaged: 'Some data in this backup is damaged. Choose another backup.'
    }
  },
  export: {
    action: { share: 'Export CSV', phone: 'Save CSV to phone' },
    nothing: 'There are no exams to export yet.',
    failed: 'The file could not be exported. Try again.'
  }
}
