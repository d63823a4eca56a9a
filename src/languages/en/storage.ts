export const storage = {
  recordError: {
    writeFailed: 'Could not save, so nothing was changed. Check that there is free storage and try again.',
    unreadable: 'Could not save, because stored data could not be read. Close and reopen the app.',
    versionNotKept:
      'No earlier version could be kept, so nothing was changed. Back up first, then try again.',
    tooManyDegrees: 'There can be at most {{degrees}} degrees. Nothing was changed.',
    tooManyExams: 'The app holds at most {{exams}} exams in all. Nothing was changed.',
    tooManyPlanned: 'There can be at most {{planned}} exams to take. Nothing was changed.',
    tooManyAttempts: 'An exam holds at most {{attempts}} attempts. Remove one first.',
    tooManyDeadlines: 'There can be at most {{deadlines}} deadlines. Nothing was changed.',
    tooManyBytes:
      'The app holds at most {{bytes}} bytes in all. Shorten some notes or remove exams. Nothing was changed.',
    examGone: 'This exam is no longer in your record.',
    linkChanged: 'Not saved: the linked exam was passed, changed or deleted in another tab.',
    notesTooLong: 'Together with those of the linked exam, the notes are too long. Shorten either.',
    plannedGone: 'This exam is no longer among those to take.',
    deadlineGone: 'This deadline has been deleted.',
    degreeGone: 'This degree has been deleted.',
    otherDegreeOpen: 'That degree is no longer open, so nothing was changed.',
    lastDegree: 'This is your only degree now, so it was not deleted.',
    recordChanged: 'Your record has just changed, so nothing was imported. Check the rows again.',
    rulesClash:
      'These rules clash with those just saved in another tab. Nothing was changed. Open the rules again.'
  },
  storage: {
    unreadable: {
      exams: 'Your exams could not be read',
      profile: 'Your profile could not be read',
      plan: 'Your graduation plan could not be read',
      backupLog: 'The date of your last backup could not be read',
      degreeList: 'The list of your degrees could not be read',
      otherDegree: 'Another of your degrees could not be read',
      other: 'Some stored data could not be read'
    },
    unreadableText: 'Close and reopen the app. Until then nothing is saved, so that nothing is overwritten.',
    rescued: 'What you see comes from the app’s second copy.',
    copyTitle: 'The app’s second copy could not be read',
    copyText:
      'If exams are missing, close and reopen the app. What you enter before then is kept too, but in a separate version.',
    resetKeeps: 'What the app shows now stays.',
    reset: 'Delete unreadable data',
    resetTitle: 'Delete the unreadable data?',
    resetText: 'Do this only if reopening the app did not help. It deletes for good:',
    resetPart: {
      exams: 'all your exams',
      profile: 'your profile',
      plan: 'your graduation plan',
      backupLog: 'the date of your last backup',
      degreeList: 'the order of your degrees',
      otherDegree: 'the exams, profile or plan of that other degree',
      other: 'the data that cannot be read'
    },
    resetDone: 'Unreadable data deleted. You can save again.',
    damaged: {
      plan: 'Some of your saved graduation plan is damaged',
      backupLog: 'The date of your last backup is damaged',
      degreeList: 'The list of your degrees is damaged',
      exams: 'Some saved exam data is damaged',
      profile: 'Some saved profile data is damaged'
    },
    damagedText: 'What could be read is shown. The original text is kept until you discard it.',
    exportRaw: { share: 'Export raw text', phone: 'Save raw text to phone' },
    discard: 'Discard',
    discardTitle: 'Discard the damaged data?',
    discardText: 'It cannot be recovered afterwards. What the app shows now stays.',
    discarded: 'Damaged data discarded'
  }
}
