export const importing = {
  paste: {
    long: 'The list is long, so only its start is shown. All of it will be read.',
    clear: 'Clear the list',
    title: 'Paste a list',
    help: 'Copy your exams and paste them here, or type them.',
    from: {
      portal: { name: 'Portal or spreadsheet', steps: 'open your exams, Select all, Copy.' },
      pdf: { name: 'PDF certificate', steps: 'open it, Select all, Copy.' },
      screenshot: { name: 'Screenshot', steps: 'hold a finger on its text, Select all, Copy.' }
    },
    label: 'Your list of exams',
    placeholder: 'Esame; Voto; CFU\nAnalisi I; 28; 9\nFisica I; 30L; 6',
    continue: 'Continue',
    empty: 'Paste or type your exams first.',
    edit: 'Edit the text'
  },
  import: {
    title: 'Import preview',
    reading: 'Reading the list…',
    valid_one: 'valid row',
    valid_other: 'valid rows',
    toCheck_one: 'row to check',
    toCheck_other: 'rows to check',
    waiting_one: 'waiting row',
    waiting_other: 'waiting rows',
    invalid_one: 'invalid row',
    invalid_other: 'invalid rows',
    yes: 'yes',
    no: 'no',
    change: 'Change',
    effect: 'After Append',
    effectSoFar: 'So far',
    hopeless: 'Check under Columns how it was read, or go back and correct the text.',
    noValidRows: 'The list has no valid rows, so there is nothing to import.',
    group: {
      toCheck: 'To check',
      invalid: 'Invalid: tap to correct',
      unfilled: 'Waiting for a date or credits',
      unsure: 'Maybe already recorded',
      refused: 'Grades that you refused',
      maybePlanned: 'Maybe an exam to take',
      new: 'New',
      changed: 'Already recorded, with differences',
      same: 'Already recorded',
      notPassed: 'Not passed yet'
    },
    groupTitle: '{{group}} ({{total}})',
    sameHint: 'Append skips these. Tap one to add it again.',
    rowHint: 'Opens the row for editing',
    otherModule:
      'You also have “{{name}}” ({{date}}, {{result}}), which stays. If this row covers both, delete that one.',
    namesake: 'You already have “{{name}}” ({{date}}, {{result}}). This one is added too.',
    difference: '{{column}}: {{recorded}} → {{incoming}}',
    decision: { skip: 'Skip', update: 'Update', add: 'Add' },
    unsure: {
      sameName: 'You already have “{{name}}” ({{date}}, {{result}}). Is this the same exam, or another one?',
      otherName:
        'This looks like your “{{name}}” ({{date}}, {{result}}). Is it the same exam, or another one?',
      planned: 'This looks like “{{name}}”, which you have to take. Is it the same exam?',
      answer: { skip: 'Same: keep mine', update: 'Same: update it', add: 'Another exam' },
      planAnswer: { same: 'Same exam', another: 'Another exam' },
      forAll: 'Same answer for all'
    },
    check: {
      leftovers: 'The other words will be kept as a note.',
      pass: 'It is not clear that this is a pass that counts. Answer, or tap the row to correct it.',
      context: 'The list also says “{{text}}”. Did you pass?',
      numbers: 'Not every number has a clear role. Tap the row to correct it. A line can hold only one exam.',
      gradeOrDay: 'The number before the month could be a grade or a day.',
      rowNumber: 'The first number could be a grade or the row’s number.',
      name: 'Either line of words could be the name. Tap the row to correct it.',
      namesake: 'The list also has “{{text}}”. If that is the same exam, or a retake, leave this row out.',
      passed: 'Passed',
      outOfAverage: 'Passed, but not in the average',
      notPassed: 'Not passed yet',
      confirmAll_one: 'Confirm {{count}} complete row',
      confirmAll_other: 'Confirm the {{count}} complete rows'
    },
    unanswered_one: 'Answer {{count}} question to append',
    unanswered_other: 'Answer {{count}} questions to append',
    regrouped: 'The list was read again, without your changes to its rows.',
    takesPlace: 'Takes the place of “{{name}}”, which you had to take.',
    module_one: 'A module of “{{name}}”: {{count}} credit is still to take.',
    module_other: 'A module of “{{name}}”: {{count}} credits are still to take.',
    noCredits: 'No credits',
    passed: 'I have passed it',
    passedHint: 'Switch on to give its result.',
    printed: {
      agrees: '{{figure}}: {{ours}}, as the text says.',
      differs:
        '{{figure}}: {{ours}} from these rows, but {{printed}} on line {{line}} of the text. Check them.'
    },
    leaveOut: 'Leave out {{name}}',
    putBack: 'Put back {{name}}',
    leftOut: 'Left out',
    addToPlan_one: 'Add {{count}} exam to those to take',
    addToPlan_other: 'Add {{count}} exams to those to take',
    addToPlanHint: 'They count in your graduation forecast, not in your averages.',
    planCredits: 'With these, your passed and planned exams come to {{total}} credits.',
    planCreditsOf:
      'With these, your passed and planned exams come to {{total}} credits. Your degree has {{required}}.',
    obstacle: {
      recorded: 'Already in your record',
      likeRecorded: 'Seems to be in your record under a shorter name',
      planned: 'Already an exam to take',
      noCredits: 'Cannot be planned without its credits',
      planFull: 'No room for more exams to take'
    },
    editTitle: 'Line {{line}}',
    editDone: 'Done',
    columns: 'Columns',
    readAs: 'Read as: {{columns}}',
    ignored: 'Ignored columns: {{titles}}',
    ignore: 'ignored',
    untitled: 'Column {{number}}',
    meaningOf: 'What does “{{title}}” hold?',
    skipped_one: '{{count}} line skipped',
    skipped_other: '{{count}} lines skipped',
    skippedHint: 'Headings, other text, totals and earlier attempts',
    fillIn: {
      missing_one: 'This column is missing: {{columns}}.',
      missing_other: 'These columns are missing: {{columns}}.',
      undated_one: 'The exam on line {{line}} has no date.',
      undated_other: '{{count}} exams have no date, the first on line {{line}}.',
      proposal: 'These values fill the gaps, and you can edit each exam later.',
      filled: 'Filled in for every exam',
      filledGaps: 'Filled in where the list has none',
      missingDate: 'Missing date',
      unknownDate: 'not known',
      dateHint: 'Leave it empty if you do not know it.',
      value: '{{label}}: {{value}}',
      fromDates: 'From the dates',
      accept: 'Use these values'
    },
    question: {
      quotes:
        'The quote on line {{line}} would swallow line {{swallowedLine}}, which looks like an exam. Which is meant?',
      dateOrder: 'The dates may be month-first ({{date}} on line {{line}}). In which order are they?',
      highGrades_one: '{{count}} result is 31, 32 or 33. Does it mean 30 with lode?',
      highGrades_other: '{{count}} results are 31, 32 or 33. Do they mean 30 with lode?',
      starred_one: 'The exam on line {{line}} has a mark such as *. Does it count in the mean?',
      starred_other:
        '{{count}} exams have a mark such as *, the first on line {{line}}. Do they count in the mean?',
      repeats_one:
        'The exam on line {{line}} is already in the list, with the same values. Does it count again?',
      repeats_other:
        '{{count}} exams are already in the list with the same values, the first on line {{line}}. Do they count again?',
      parts_one: 'The exam on line {{line}} is followed by its parts, which have results too. What counts?',
      parts_other:
        '{{count}} exams are followed by their parts, which have results too, the first on line {{line}}. What counts?',
      resultWord_one: 'What does the result “{{word}}” on line {{line}} mean?',
      resultWord_other:
        '{{count}} rows have the result “{{word}}”, the first on line {{line}}. What does it mean?',
      flagColumn: 'The column {{titles}} says yes for some exams. What does a yes mean?',
      cardOrder: '“{{value}}” on line {{line}} stands above “{{name}}”. Does it belong to that exam?',
      rivalColumns: 'More than one column could be the {{column}}: {{titles}}. Which is it?',
      missingColumn: 'The {{column}} column is missing. If the list has it, choose it here or under Columns.'
    },
    answer: {
      rows: 'Separate exams',
      oneCell: 'One long cell',
      dayFirst: 'Day first',
      monthFirst: 'Month first',
      lode: 'Read as 30L',
      invalid: 'No',
      inAverage: 'Count in the mean',
      outOfAverage: 'Leave out of the mean',
      once: 'No, it was copied twice',
      eachTime: 'Yes, it is another exam',
      whole: 'The whole exam',
      parts: 'Its parts',
      both: 'All are separate exams',
      idoneita: 'Passed, with no grade',
      riconosciuto: 'Recognised',
      notPassed: 'Not passed yet',
      other: 'Something else',
      valuesFirst: 'Yes, it comes before the name',
      nameFirst: 'No, it ends another exam'
    },
    flagMeaning: {
      in_average: 'Counts in the mean',
      out_of_average: 'Stays out of the mean',
      status: 'Passed',
      lode: 'Has lode',
      ignored: 'None of these'
    },
    limit: {
      tooManyExams:
        'A record holds at most {{exams}} exams, and this would make {{total}}. Leave some rows out.',
      tooManyBytes:
        'A record holds at most {{bytes}} bytes, and this would pass that. Leave some rows out, or shorten their notes.'
    },
    append: 'Append',
    replace: 'Replace all',
    replaceTitle: 'Replace all exams?',
    replaceText: 'Your record of {{recorded}} will be replaced by {{incoming}} from the list.',
    replaceInvalid_one: '{{count}} invalid row is left out.',
    replaceInvalid_other: '{{count}} invalid rows are left out.',
    erases: {
      notes_one: 'This erases your notes on {{names}}.',
      notes_other: 'This erases your notes on {{count}} exams: {{names}}.',
      dates_one: 'This erases the date of {{names}}.',
      dates_other: 'This erases the dates of {{count}} exams: {{names}}.',
      attempts_one: 'This erases the earlier attempts at {{names}}.',
      attempts_other: 'This erases the earlier attempts at {{count}} exams: {{names}}.',
      exclusions_one: '{{names}} will count in the average again.',
      exclusions_other: '{{count}} exams will count in the average again: {{names}}.'
    },
    done: {
      nothing: 'No new exams to import',
      added_one: '{{count}} exam imported',
      added_other: '{{count}} exams imported',
      updated_one: '{{count}} exam updated',
      updated_other: '{{count}} exams updated',
      newlyPlanned_one: '{{count}} added to the exams to take',
      newlyPlanned_other: '{{count}} added to the exams to take'
    },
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
      course_year: 'course year',
      type: 'type',
      notes: 'notes',
      in_average: 'in the mean',
      date_unknown: 'date unknown',
      replaces_ungraded: 'replaces an ungraded exam',
      out_of_average: 'out of the mean',
      status: 'status'
    },
    allowed: {
      name: 'A name has 1 to 120 characters.',
      date: 'A date is YYYY-MM-DD or DD/MM/YYYY, from 1950 to tomorrow.',
      credits: 'Credits are a whole number from 1 to 30.',
      result: 'A result is 18 to 30, 30L, idoneita or riconosciuto.',
      lode: 'Lode is 1 or 0.',
      course_year: 'A course year is 1 to 6.',
      type: 'A type is mandatory, elective or other.',
      notes: 'Notes have up to 500 characters.',
      in_average: 'Write 1 if it counts in the mean, or 0.',
      date_unknown: 'Write 1 if the date is unknown, or 0.',
      replaces_ungraded: 'Write 1 if it replaces an internship or an idoneità, or 0.'
    },
    error: {
      missing: '{{column}} missing',
      invalid: '{{column}} not valid',
      outOfRange: '{{column}} out of range',
      tooLong: '{{column}} too long',
      future: '{{column}} in the future',
      needsThirty: '{{column}} needs a result of 30',
      contradictory: '{{column}} contradicts the result'
    },
    extraCells: {
      comma: 'too many cells; put text that has a comma in quotes',
      semicolon: 'too many cells; put text that has a semicolon in quotes',
      tab: 'too many cells; remove the extra tab, or give every column a title',
      bar: 'too many cells; write a bar in a text as \\|'
    },
    refusal: {
      tooLarge: 'The list is larger than {{megabytes}} MB. Keep only the table of exams.',
      tooManyRows: 'The list has more than {{rows}} rows, which is more than a record holds.',
      notUtf8:
        'This file is not UTF-8 text, but you can paste what it holds. From a workbook, copy the cells, or save it as CSV UTF-8. From a PDF, select all and copy. From a picture, copy the text with your phone’s text recognition.',
      empty: 'The list is empty. It needs one exam on each line.',
      noTable: 'No exams were found. Each needs a name and a result, such as: Analisi I; 28; 9',
      byColumns:
        'The text came column by column, so its grades cannot be matched with their exams. Copy it from another app or from the portal, or type one exam on each line.',
      garbled:
        'The text is unreadable, as some PDFs are when copied. Take a screenshot, and copy its text with your phone’s text recognition.',
      noRows: 'The list has a header line but no exams.',
      openQuote: 'A quote opened on line {{line}} is never closed. Close or remove it.'
    }
  }
}
