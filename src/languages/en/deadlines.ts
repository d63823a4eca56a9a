export const deadlines = {
  deadlines: {
    title: 'Credits by a deadline',
    about: 'For a scholarship, a fee waiver or a year block.',
    empty: 'No deadlines yet',
    emptyHint:
      'Scholarships, fee waivers and year blocks ask for so many credits by a day. Add one to see how you stand.',
    add: 'Add a deadline',
    full: 'You have {{max}} deadlines, the most there can be. Delete one to add another.',
    formTitle: 'Deadline',
    edit: 'Edit {{name}}',
    delete: 'Delete this deadline',
    saved: 'Deadline saved',
    startFrom: 'Fill in the dates for',
    startingPoint: { scholarship: 'Scholarship', noTaxArea: 'No-tax area' },
    name: 'Name (optional)',
    credits: 'Credits needed',
    creditsHint: 'Take them from your own notice: they differ by region and year.',
    by: 'Last day',
    from: 'First day (optional)',
    fromHint: 'Without one, your earlier exams all count. Both days are included.',
    countsRecognised: 'Recognised credits count',
    errors: { order: 'The first day cannot be after the last.' },
    unnamed: 'Deadline for {{credits}}',
    until: 'By {{by}}',
    between: 'From {{from}} to {{by}}',
    met: 'Met',
    missing_one: '{{count}} credit missing',
    missing_other: '{{count}} credits missing',
    missed_one: 'Over, with {{count}} credit missing',
    missed_other: 'Over, with {{count}} credits missing',
    lastDay: 'today is the last day',
    daysLeft_one: 'tomorrow is the last day',
    daysLeft_other: '{{count}} days left',
    noSittings: 'No sitting is planned in these days.',
    which: {
      ahead: 'Your planned sittings',
      past: 'The sittings with no outcome yet',
      both: 'The sittings to come and those with no outcome yet'
    },
    covered: '{{which}} are worth {{credits}}, which would be enough.',
    uncovered_one: '{{which}} are worth {{credits}}, which would leave {{count}} missing.',
    uncovered_other: '{{which}} are worth {{credits}}, which would leave {{count}} missing.',
    showExams: 'Exams counted: {{count}}',
    mendHint: 'Tap an exam to mend its date.',
    sittings: 'Sittings in these days',
    notCounted: { outside: 'Outside these days', recognised: 'Recognised, so not counted' },
    registration:
      'Credits count here from the exam’s date. An office may count them from the day of registration.',
    chart: {
      title: 'Credits over time',
      about: 'A deadline is met when the line reaches its dot.',
      total: 'Total credits',
      deadline: 'Deadline',
      point: '{{date}}: {{credits}} in all',
      target: '{{date}}, {{name}}: it takes {{credits}} in all'
    }
  }
}
