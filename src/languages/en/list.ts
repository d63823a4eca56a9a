export const list = {
  list: {
    add: 'Add exam',
    search: 'Search by name',
    clearSearch: 'Clear search',
    empty: 'No exams yet',
    emptyHint: 'Add an exam to see your averages, or bring in the list that you already have.',
    noMatches: 'No exams match your search',
    segment: { passed: 'Passed', toTake: 'To take' },
    elsewhere: {
      passed_one: '{{count}} match among the passed exams',
      passed_other: '{{count}} matches among the passed exams',
      toTake_one: '{{count}} match among the exams to take',
      toTake_other: '{{count}} matches among the exams to take'
    },
    menu: 'More actions',
    byYear: 'Group by course year',
    byDate: 'Order by date',
    yearMean: 'mean {{mean}}',
    paste: 'Paste a list',
    import: 'Import CSV',
    deleteAll: 'Delete all',
    rowHint: 'Opens the exam for editing'
  },
  undo: {
    deletion: { title: 'Deleted: {{name}}', action: 'Undo', done: 'Restored: {{name}}' },
    move: { title: 'To take again: {{name}}', action: 'Undo', done: 'Recorded again: {{name}}' },
    import: { title: 'List imported', action: 'Undo', done: 'Import undone' },
    restore: { title: 'Backup restored', action: 'Undo', done: 'Restore undone' },
    version: { title: 'Earlier version restored', action: 'Undo', done: 'Restore undone' },
    degree: { title: 'Degree added', action: 'Undo', done: 'The degree is removed again' },
    tooLate: 'The record has changed since, so nothing was undone.',
    more_one: '{{count}} more to undo after this',
    more_other: '{{count}} more to undo after this'
  },
  deletion: {
    title: 'Delete this exam?',
    deleteExam: 'Delete exam',
    allTitle: 'Delete all exams?',
    allText_one:
      '{{count}} exam will be deleted. This cannot be undone. Your profile and graduation plan stay.',
    allText_other:
      'All {{count}} exams will be deleted. This cannot be undone. Your profile and graduation plan stay.',
    allDamaged: 'The damaged data that was kept aside will be deleted too.',
    onlyDamaged:
      'The damaged data that was kept aside will be deleted. This cannot be undone. Your profile and graduation plan stay.',
    onlyDamagedTitle: 'Delete the damaged exam data?',
    onlyDamagedDone: 'Damaged exam data deleted',
    allDone: 'All exams deleted',
    nothingToDelete: 'There are no exams to delete.'
  }
}
