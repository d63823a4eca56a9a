export const form = {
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
    duplicate: 'You already have this exam on this date. You can still save it.',
    inAverage: 'Counts in the average',
    inAverageHint: 'Switch off for an extra exam or a graded thesis.',
    recognisedHint: 'If its grade counts in your average (Erasmus, a transfer), record it as a Grade.',
    year: 'Year {{year}}',
    noDate: 'No date',
    useDate: 'Use this date',
    clearDate: 'Remove the date',
    more: 'Year, type and notes',
    replacesUngraded: 'It replaces an internship or an idoneità',
    replacesUngradedHint: 'Otherwise its credits take the place of graded exams.',
    effectPending: 'Enter credits, a date and a result to see what changes.',
    saved: 'Saved: {{name}}',
    savedLode: 'Saved: {{name}}. 30 e lode, well done!',
    alreadySaved: 'Already saved. Enter the next exam.',
    degree: {
      late: 'This date is after your graduation, on {{date}}.',
      title: 'Which degree is this exam for?',
      continues: 'You go on there, with what you entered.',
      keep: 'Keep it in this degree'
    },
    leaveTitle: 'Discard your changes?',
    leaveText: 'What you entered has not been saved.',
    leave: 'Discard',
    stay: 'Keep editing',
    errors: {
      name: 'Enter the exam’s name.',
      tooLong: 'Use at most {{max}} characters.',
      choice: 'Choose one of these.',
      dateInFuture: 'The date cannot be later than tomorrow.',
      credits: 'Enter a whole number of credits from {{min}} to {{max}}.',
      creditsRange: 'Credits go from {{min}} to {{max}}. Above {{max}}, split the exam into modules.',
      grade: 'Enter a whole grade from {{min}} to {{max}}.',
      anyDate: 'Choose a whole date, from 1950 to 2099.',
      date: 'Choose a date from 1950 up to tomorrow.'
    }
  },
  link: {
    none: 'No other exam changes.',
    passes: {
      sameName: 'Saving removes it from your exams to take.',
      otherName: 'Saving removes “{{name}}” from your exams to take.'
    },
    module: {
      sameName: 'A module of your exam to take.',
      otherName: 'A module of “{{name}}”, from your exams to take.',
      label_one: '{{count}} credit less than planned',
      label_other: '{{count}} credits fewer than planned',
      keep_one: 'Keep {{count}} to take',
      keep_other: 'Keep {{count}} to take',
      end: 'End the exam'
    },
    replaces: {
      sameName: 'Replaces the {{result}} of {{date}}.',
      otherName: 'Replaces “{{name}}”, the {{result}} of {{date}}.'
    },
    removesPlanned: 'It leaves your exams to take too.',
    question: 'Is this “{{name}}”, from your exams to take?',
    maybe: 'Is it…?',
    forVerdict: 'For your goal: which exam is this?',
    yes: 'Yes',
    change: 'Change',
    broken: '“{{name}}” was passed, changed or deleted in another tab. Choose again to save.',
    recorded: 'Already recorded on {{date}} ({{result}}).',
    replace: 'Replace it',
    title: 'Which exam is this?',
    questionTitle: 'Is this one of your exams to take?',
    why: {
      similar: 'One of them has a name like “{{name}}”.',
      surplus: 'With “{{name}}” as well, they would take you past your degree’s {{required}} credits.'
    },
    noneOfThese: 'None of these',
    creditsStay_one: '{{count}} credit stays to take',
    creditsStay_other: '{{count}} credits stay to take',
    notes: 'It keeps these notes too: {{notes}}'
  }
}
