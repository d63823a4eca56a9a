export const home = {
  home: {
    title: 'Your record book',
    setUpProfile: 'Set up your profile',
    addFirstExam: 'Add your first exam',
    statistics: 'Statistics',
    tapHint: 'Tap a figure to see how it is worked out.',
    credits: '{{earned}} / {{required}} credits',
    progress: 'Credits towards your degree',
    progressSpoken: '{{earned}} of {{required}}'
  },
  working: {
    rule: {
      takenCount: 'Every exam counts, with or without a grade.',
      inAverageCount: 'Exams with a grade enter the averages, unless you switch them off.',
      arithmeticMean:
        'The sum of your grades, divided by the number of exams in the average. A 30L counts as 30.',
      weightedMean:
        'Each grade times its credits, added up and divided by the credits of the exams in the average. A 30L counts as 30.',
      totalCredits: 'The credits of every exam, with or without a grade.',
      arithmeticBase: 'The arithmetic mean, before rounding, taken from a scale of 30 to one of 110.',
      lodeCount: 'The exams passed with 30 e lode.',
      weightedBase: 'The weighted mean, before rounding, taken from a scale of 30 to one of 110.'
    },
    bothKinds: '{{graded}} with a grade + {{ungraded}} without = {{total}}',
    ungraded: '{{count}} without a grade',
    switchedOff: '{{count}} switched off',
    counted: 'Counted',
    lodi: '{{lodi}} with lode, out of {{graded}} with a grade',
    noGrades: 'This figure needs a grade that counts in the average.',
    leftOut: {
      ungraded: 'Left out, as they have no grade',
      switchedOff: 'Left out, as you switched them off'
    },
    ownRules: 'Rounded half-up to two decimals. Your university’s own rules may differ.'
  }
}
