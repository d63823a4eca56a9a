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
  }
}
