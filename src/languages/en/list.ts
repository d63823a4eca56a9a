export const list = {
  list: {
    add: 'Add exam',
    search: 'Search by name',
    clearSearch: 'Clear search',
    empty: 'No exams yet',
    emptyHint: 'Add an exam to see your averages, or import a list from a CSV file.',
    noMatches: 'No exams match your search',
    menu: 'More actions',
    paste: 'Paste a list',
    import: 'Import CSV',
    export: 'Export CSV',
    deleteAll: 'Delete all',
    rowHint: 'Opens the exam for editing'
  },
  deletion: {
    title: 'Delete this exam?',
    deleteExam: 'Delete exam',
    deleted: 'Exam deleted',
    undo: 'Undo',
    restored: 'Exam restored',
    allTitle: 'Delete all exams?',
    allText_one: '{{count}} exam will be deleted. This cannot be undone. Your profile stays.',
    allText_other: 'All {{count}} exams will be deleted. This cannot be undone. Your profile stays.',
    allDamaged: 'The damaged data that was kept aside will be deleted too.',
    allDone: 'All exams deleted',
    nothingToDelete: 'There are no exams to delete.'
  }
}
