export const importing = {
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
      notes: 'notes',
      in_average: 'in_average'
    },
    allowed: {
      name: 'Allowed: 1 to 120 characters',
      date: 'Allowed: YYYY-MM-DD or DD/MM/YYYY, from 1950 to tomorrow',
      credits: 'Allowed: a whole number from 1 to 30',
      result: 'Allowed: 18 to 30, 30L, idoneita or riconosciuto',
      lode: 'Allowed: 1 or 0',
      course_year: 'Allowed: 1 to 6',
      type: 'Allowed: mandatory, elective or other',
      notes: 'Allowed: up to 500 characters',
      in_average: 'Allowed: 1 or 0'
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
  }
}
