export const common = {
  locale: 'en',
  appName: 'Exam Record',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    choose: 'Choose',
    leaveEmpty: 'Leave empty',
    delete: 'Delete',
    save: 'Save',
    showMore: 'Show more',
    notInAverage: 'Not in average',
    noValue: 'no value',
    beforeAfter: '{{label}}: from {{before}} to {{after}}',
    confirmingWord: 'DELETE',
    useCapitals: 'Use capital letters: {{word}}',
    typeToConfirm: 'Type {{word}} to confirm',
    credits_one: '{{count}} credit',
    credits_other: '{{count}} credits',
    exams_one: '{{count}} exam',
    exams_other: '{{count}} exams'
  },
  tabs: { Home: 'Home', Exams: 'Exams', Charts: 'Charts', Profile: 'Profile' },
  resultKind: { grade: 'Grade', idoneita: 'Idoneità', riconosciuto: 'Riconosciuto' },
  result: { idoneita: 'Idoneo', riconosciuto: 'Riconosciuto' },
  examType: { mandatory: 'Mandatory', elective: 'Elective', other: 'Other' },
  stats: {
    takenCount: 'Exams taken',
    inAverageCount: 'In average',
    arithmeticMean: 'Arithmetic mean',
    weightedMean: 'Weighted mean',
    totalCredits: 'Total credits',
    arithmeticBase: 'Arithmetic base',
    lodeCount: 'Lodi',
    weightedBase: 'Weighted base'
  }
}
