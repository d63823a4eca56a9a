export const en = {
  appName: 'Exam Record',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    save: 'Save',
    noValue: 'no value',
    beforeAfter: '{{label}}: from {{before}} to {{after}}',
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
  },
  home: {
    title: 'Your record book',
    setUpProfile: 'Set up your profile',
    addFirstExam: 'Add your first exam',
    statistics: 'Statistics',
    tapHint: 'Tap a figure to see how it is worked out.',
    outOf: 'out of {{scale}}',
    progress: 'Credits towards your degree',
    progressSpoken: '{{earned}} of {{required}}'
  },
  working: {
    rule: {
      takenCount: 'Every exam counts, with or without a grade.',
      inAverageCount: 'Only exams with a grade enter the averages.',
      arithmeticMean: 'The sum of your grades, divided by the number of graded exams. A 30L counts as 30.',
      weightedMean:
        'Each grade times its credits, added up and divided by the credits of the graded exams. A 30L counts as 30.',
      totalCredits: 'The credits of every exam, with or without a grade.',
      arithmeticBase: 'The arithmetic mean, before rounding, taken from a scale of 30 to one of 110.',
      lodeCount: 'The exams passed with 30 e lode.',
      weightedBase: 'The weighted mean, before rounding, taken from a scale of 30 to one of 110.'
    },
    bothKinds: '{{graded}} with a grade + {{ungraded}} without = {{total}}',
    lessUngraded: '{{total}} − {{ungraded}} without a grade = {{graded}}',
    lodi: '{{lodi}} with lode, out of {{graded}} with a grade',
    noGrades: 'Add a graded exam to see this figure.',
    leftOut: 'Left out, as they have no grade',
    noneLeftOut: 'No exam is left out.',
    showMore: 'Show more',
    ownRules: 'Rounded half-up to two decimals. Your university’s own rules may differ.'
  },
  list: {
    add: 'Add exam',
    search: 'Search by name',
    clearSearch: 'Clear search',
    empty: 'No exams yet',
    emptyHint: 'Add an exam to see your averages, or import a list from a CSV file.',
    noMatches: 'No exams match your search',
    menu: 'More actions',
    import: 'Import CSV',
    export: 'Export CSV',
    deleteAll: 'Delete all',
    rowHint: 'Opens the exam for editing'
  },
  form: {
    newTitle: 'Add exam',
    editTitle: 'Edit exam',
    name: 'Name',
    namePlaceholder: 'e.g. Analisi I',
    credits: 'Credits',
    resultKind: 'Result',
    grade: 'Grade',
    lowerGrade: 'Lower the grade',
    raiseGrade: 'Raise the grade',
    lode: 'Lode',
    date: 'Date',
    courseYear: 'Course year',
    examType: 'Exam type',
    notes: 'Notes (optional)',
    saveAndAdd: 'Save and add another',
    duplicate: 'You already have an exam with this name and date. You can still save it.',
    effectPending: 'Enter credits and a result to see what changes.',
    effectUngraded: 'The credits count, and the averages don’t move.',
    saved: 'Exam saved',
    savedMean: 'Exam saved. Weighted mean: {{mean}}',
    leaveTitle: 'Discard your changes?',
    leaveText: 'What you entered has not been saved.',
    leave: 'Discard',
    stay: 'Keep editing',
    errors: {
      name: 'Enter a name of up to {{max}} characters.',
      credits: 'Enter a whole number of credits from {{min}} to {{max}}.',
      creditsTooMany: 'Credits go from {{min}} to {{max}}. Record a larger exam as separate modules.',
      grade: 'Enter a whole grade from {{min}} to {{max}}.',
      date: 'Choose a date from 1950 up to tomorrow.',
      notes: 'Notes can have up to {{max}} characters.'
    }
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
  },
  charts: {
    selector: 'Chart',
    hint: 'Add graded exams to see charts',
    name: {
      career: 'Career trend',
      grades: 'Grade frequency',
      years: 'Frequency by year',
      types: 'Frequency by type',
      averages: 'Grade average',
      base: 'Degree base'
    },
    about: {
      career: 'Your weighted mean after each graded exam',
      grades: 'How often you got each grade',
      years: 'Exams in each course year',
      types: 'Exams of each type',
      averages: 'Your means in each course year',
      base: 'Your weighted base over time'
    },
    axis: { exams: 'Exams', gradedExams: 'Graded exams, in date order', mean: 'Mean' },
    lineSummary: 'Starts at {{first}} and ends at {{last}}. Lowest {{lowest}}, highest {{highest}}.',
    now: 'Now'
  },
  profile: {
    intro: 'Every field is optional. Tap a choice again to clear it.',
    you: 'About you',
    studies: 'Your studies',
    field: {
      firstName: 'First name',
      surname: 'Surname',
      gender: 'Gender',
      studentId: 'Student ID',
      university: 'University',
      faculty: 'Faculty',
      enrolmentYear: 'Enrolment year',
      degreeType: 'Degree type',
      requiredCredits: 'Required credits'
    },
    gender: { female: 'Female', male: 'Male', other: 'Other', undisclosed: 'Prefer not to say' },
    degreeType: {
      bachelor: "Bachelor's",
      master: "Master's",
      singleCycle: "Single-cycle Master's",
      other: 'Other'
    },
    errors: {
      studentId: 'A student ID can have up to {{max}} characters.',
      enrolmentYear: 'Enter a year from {{min}} to {{max}}.'
    },
    saved: 'Profile saved',
    backup: 'Your data stays on this device. Export CSV is the only backup, and the way to a new phone.'
  },
  export: {
    nothing: 'There are no exams to export yet.',
    failed: 'The file could not be exported. Try again.'
  },
  import: {
    title: 'Import preview',
    reading: 'Reading the file…',
    valid_one: 'valid row',
    valid_other: 'valid rows',
    invalid_one: 'invalid row',
    invalid_other: 'invalid rows',
    invalidTitle: 'These rows will not be imported',
    ignored: 'Ignored columns: {{titles}}',
    skip_one: 'Skip {{count}} exam already in your record',
    skip_other: 'Skip {{count}} exams already in your record',
    append: 'Append',
    replace: 'Replace all',
    replaceTitle: 'Replace all exams?',
    replaceText:
      'Your record of {{recorded}} will be replaced by {{incoming}} from the file. This cannot be undone.',
    done_zero: 'No new exams to import',
    done_one: '{{count}} exam imported',
    done_other: '{{count}} exams imported',
    refusedTitle: 'Nothing was imported',
    pickAgain: 'Choose another file',
    unreadable: 'The file could not be opened. Check that it is on this device and try again.',
    line: 'Line {{line}}: {{reason}}',
    column: {
      name: 'name',
      date: 'date',
      credits: 'credits',
      result: 'result',
      lode: 'lode',
      course_year: 'course_year',
      type: 'type',
      notes: 'notes'
    },
    allowed: {
      name: 'Allowed: 1 to 120 characters',
      date: 'Allowed: YYYY-MM-DD or DD/MM/YYYY, from 1950 to tomorrow',
      credits: 'Allowed: a whole number from 1 to 30',
      result: 'Allowed: 18 to 30, 30L, idoneita or riconosciuto',
      lode: 'Allowed: 1 or 0',
      course_year: 'Allowed: 1 to 6',
      type: 'Allowed: mandatory, elective or other',
      notes: 'Allowed: up to 500 characters'
    },
    problem: {
      missing: '{{column}} missing',
      invalid: '{{column}} not valid',
      outOfRange: '{{column}} out of range',
      tooLong: '{{column}} too long',
      future: '{{column}} in the future',
      needsThirty: '{{column}} needs a result of 30',
      contradictory: '{{column}} contradicts the result',
      extraCells: 'text beyond the last column; put text that has a comma in quotes'
    },
    refusal: {
      tooLarge: 'The file is larger than {{megabytes}} MB. Choose a smaller CSV file.',
      tooManyRows: 'The file has more than {{rows}} rows, which is more than a record holds.',
      notUtf8:
        'This is not a CSV file in UTF-8. Workbooks and pictures cannot be imported: open your list in a spreadsheet and save it as CSV UTF-8.',
      empty: 'The file is empty. Choose a CSV file with a header line and one exam on each line.',
      noHeader:
        'No header line was found. Start the file with the column names ({{header}}) and save it as CSV UTF-8.',
      noRows: 'The file has a header line but no exams.',
      missingColumns: 'These columns are missing: {{columns}}.',
      rivalColumns:
        'Two columns could be the {{column}}: “{{first}}” and “{{second}}”. Rename or remove one.',
      openQuote: 'A quote opened on line {{line}} is never closed. Close or remove it.',
      monthFirst: 'The dates are month-first ({{date}} on line {{line}}). Use YYYY-MM-DD or DD/MM/YYYY.',
      noValidRows: 'The file has no valid rows. {{firstError}}.'
    }
  },
  fault: {
    writeFailed: 'Could not save, so nothing was changed. Check that there is free storage and try again.',
    unreadable: 'Could not save, because stored data could not be read. Close and reopen the app.',
    tooManyExams: 'A record holds at most {{exams}} exams. Nothing was changed.',
    tooManyBytes:
      'A record holds at most {{bytes}} bytes. Shorten some notes or remove exams. Nothing was changed.',
    examGone: 'This exam is no longer in your record.'
  },
  trouble: {
    unreadable: {
      exams: 'Your exams could not be read',
      profile: 'Your profile could not be read',
      copy: 'The copy of damaged data could not be read'
    },
    unreadableText: 'Close and reopen the app. Until then nothing is saved, so that nothing is overwritten.',
    reset: 'Reset',
    resetTitle: 'Reset what cannot be read?',
    resetText: 'Do this only if reopening the app did not help. It deletes for good:',
    resetPart: { exams: 'all your exams', profile: 'your profile', copy: 'the copy of damaged data' },
    resetDone: 'Reset done. You can save again.',
    damaged: { exams: 'Some saved exam data is damaged', profile: 'Some saved profile data is damaged' },
    damagedText: 'What could be read is shown. The original text is kept until you discard it.',
    exportRaw: 'Export raw text',
    discard: 'Discard',
    discardTitle: 'Discard the damaged data?',
    discardText: 'It cannot be recovered afterwards. What the app shows now stays.',
    discarded: 'Damaged data discarded'
  },
  crash: {
    title: 'Something went wrong',
    text: 'This screen could not be shown. Your saved exams are not affected.',
    retry: 'Try again'
  }
}
