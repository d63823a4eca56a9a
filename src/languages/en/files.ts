export const files = {
  backup: {
    title: 'Backups',
    file: 'Backup file',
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
    holds: { file: 'Backup of {{date}}', version: 'Version kept on {{date}}' },
    replaces: 'It replaces',
    noProfile: 'No profile',
    noPlan: 'No graduation plan',
    plan_zero: 'Graduation plan',
    plan_one: 'Graduation plan, with {{count}} exam to take',
    plan_other: 'Graduation plan, with {{count}} exams to take',
    lostDegrees_one: '{{count}} degree would be lost: {{name}}',
    lostDegrees_other: '{{count}} degrees would be lost',
    losesNothing: 'No exam would be lost.',
    lost_one: '{{count}} exam would be lost',
    lost_other: '{{count}} exams would be lost',
    changed_one: '{{count}} exam would change',
    changed_other: '{{count}} exams would change',
    lostPlanned_one: '{{count}} exam to take would be lost',
    lostPlanned_other: '{{count}} exams to take would be lost',
    add: 'Add as another degree',
    addText: 'It goes beside what you have, and replaces nothing.',
    addKnown: 'You have some of these exams already, so they would be in both degrees.',
    addFull: 'You have {{max}} degrees, the most there can be.',
    changedPlanned_one: '{{count}} exam to take would change',
    changedPlanned_other: '{{count}} exams to take would change',
    deadlines_one: '{{count}} deadline would be lost or changed',
    deadlines_other: '{{count}} deadlines would be lost or changed',
    details_one: '{{count}} detail would be lost or changed',
    details_other: '{{count}} details would be lost or changed',
    ownRules_one: '{{count}} rule',
    ownRules_other: '{{count}} rules',
    replacesNothing: 'The app is empty, so nothing is replaced.',
    replacesUnread: 'Some stored data cannot be read now. Restoring does not erase any exams in it.',
    action: 'Restore',
    replace: 'Replace and restore',
    done: { file: 'Backup restored', version: 'Earlier version restored' },
    refused: 'Nothing was restored',
    error: {
      tooLarge: 'The file is larger than any backup of this app.',
      unreadable: 'The file could not be opened. Choose the backup again.',
      cutShort: 'This backup is cut short or garbled. Copy it to this device again, or choose another.',
      foreign: 'This file is not a backup of this app. Choose one named exam-record-….json.',
      newer: 'This backup comes from a newer version of the app. Update the app, then restore it.',
      damaged: 'Some data in this backup is damaged. Choose another backup.'
    }
  },
  versions: {
    title: 'Earlier versions',
    pageTitle: 'Earlier version',
    about:
      'A restore and Replace all keep the record that they replace. The latest {{max}} stay on this device.',
    none: 'There are none yet.',
    unavailable: 'None can be kept or shown right now.',
    reason: {
      restore: 'Replaced by a restore',
      replaceAll: 'Replaced by an import',
      diverged: 'Kept after a storage fault'
    },
    kept: 'What you have now is kept as an earlier version, under Backups on Profile.',
    keptOverOldest:
      'What you have now is kept as an earlier version, under Backups on Profile. To make room, the oldest of the others is deleted.',
    notKept: 'What you have now cannot be kept as an earlier version. Make a backup file first.',
    stay_one: 'The earlier version under Backups stays. You can delete it there.',
    stay_other: 'The {{count}} earlier versions under Backups stay. You can delete them there.',
    delete: 'Delete the version: {{title}}',
    deleteTitle: 'Delete this earlier version?',
    deleteText: 'It cannot be recovered afterwards. What the app shows now stays.',
    deleted: 'Earlier version deleted',
    unreadable: 'This version could not be opened',
    unreadableText: 'It may have been deleted. If it is still listed, close and reopen the app.',
    divergedTitle: 'There are two versions of your record',
    divergedText:
      'After a storage fault, the other one ({{exams}}) is kept under Backups. It may hold something that is missing here.',
    compare: 'Compare',
    dismiss: 'Dismiss'
  },
  export: {
    action: { share: 'Export CSV', phone: 'Save CSV to phone' },
    nothing: 'There are no exams to export yet.',
    failed: 'The file could not be exported. Try again.'
  }
}
