export const graduation = {
  graduation: {
    title: 'Graduation',
    inviteTitle: 'Plan your graduation',
    inviteText: 'Your starting mark, and the grades you need.',
    start: 'Starting mark',
    final: 'Final mark',
    withAll18: 'With 18 in all',
    withAllLode: 'With 30L in all',
    courseMean: 'Mean by your course’s rules',
    needed: 'Average needed',
    grade: 'Grade in each open exam',
    short: 'Points short',
    lodePossible: 'lode possible',
    commission: 'On lode, the commission always decides.',
    ask: {
      credits: 'Give your degree’s credits to see the average you need.',
      goal: 'Choose your goal to see the average you need.',
      thesis: 'Give your thesis points to see the average you need.'
    },
    credits: {
      passed: 'passed',
      planned: 'planned',
      rest: 'others',
      ungraded: 'without a grade'
    },
    degreeCredits: 'How many credits does your degree need?',
    degreeCreditsHint: 'You can enter another number in your profile.',
    ungradedTotal: 'Credits without a grade in your whole degree',
    ungraded: {
      hint: 'Count the thesis, internships and idoneità, also those that you have passed.',
      used: 'Counted so far: {{names}}.',
      left_one: '{{count}} credit is left.',
      left_other: '{{count}} credits are left.',
      over_one: 'That is {{count}} credit more than your answer.',
      over_other: 'That is {{count}} credits more than your answer.'
    },
    answers: {
      thesisPoints: 'Thesis points: {{value}}',
      bonusPoints: 'Bonus points: {{value}}',
      ungradedTotal: 'Credits without a grade: {{value}}'
    },
    goalTitle: 'Your goal',
    goal: 'The mark you aim for',
    lodeGoal: '110 e lode',
    thesisPoints: 'Thesis points',
    bonusPoints: 'Bonus points',
    pointsHint:
      'Enter 0 if your thesis gives none. Bonus points are for finishing on time, Erasmus and the like.',
    errors: {
      goal: 'Not saved. Enter a whole mark from {{min}} to {{max}}, or 110L.',
      points: 'Not saved. Enter {{min}} to {{max}}, with two decimals at most.',
      ungraded: 'Not saved. Enter a whole number from {{min}} to {{max}}.',
      unsaved: 'Not saved. The figures use the earlier value.',
      retry: 'Try saving again'
    },
    working: {
      recorded: 'Your recorded exams that are in the average.',
      open: 'Each graded exam that is left is taken at {{grade}}.',
      needed:
        'This assumes the same grade in each. Unequal grades can give another mark: try them in What if.',
      restExam: 'An exam not listed',
      lodi: 'Lodi',
      lodeValue_one: '{{count}} lode, worth {{value}}',
      lodeValue_other: '{{count}} lodi, worth {{value}} each',
      dropped: 'Left out',
      droppedExam: '{{name}} ({{grade}}): {{credits}}',
      partOf: '{{part}} of {{credits}}',
      noneDropped: 'Nothing yet, as no grade would be left.',
      sum: { weighted: 'Grades × credits, over credits', arithmetic: 'Sum of grades, over exams' },
      converted: 'On the scale of 110',
      lodePoints: 'Plus lode points',
      capped: '{{sum}}, capped at {{cap}}',
      rounded: { nearest: 'Rounded to the nearest', up: 'Rounded up' },
      total: 'Plus thesis and bonus points',
      final: 'Final mark: rounded, and 110 at most',
      threshold:
        'Lode is possible from a total of {{threshold}}, and yours is {{total}}. The commission decides.',
      shown: 'Nothing is rounded unless a step says so. Figures are shown with two decimals.'
    }
  },
  rules: {
    title: 'Your course’s rules',
    standard: 'Standard: weighted mean × 110 ÷ 30',
    intro:
      'Your course publishes them on its website, in the regolamento, under “prova finale”. They change only the graduation figures.',
    questions: {
      mean: 'Which mean does your course use?',
      lodeValue: 'What is a 30 e lode worth?',
      dropCount: 'How many of your worst grades are left out?',
      dropUnit: 'Counted in',
      pointsPerLode: 'How many points does each lode add?',
      lodePointsCap: 'Up to how many lode points in all?',
      multiplier: 'What is the mean multiplied by?',
      offset: 'Fixed points to add',
      rounding: 'Is the starting mark rounded?',
      lodeThreshold: 'From what total is 110 e lode possible?'
    },
    examples: {
      mean: 'Medicine often uses the arithmetic one.',
      lodeValue: 'Usually 30. Some courses count 32 or 33.',
      dropCount: 'For example 2 exams, or 16 credits.',
      pointsPerLode: 'For example 0.25 on the starting mark.',
      lodePointsCap: 'For example 3.',
      multiplier: 'The 3 in “3 × mean + 18”.',
      offset: 'The 18 in “3 × mean + 18”.',
      rounding: '101.2 is 101 to the nearest, and 102 up.',
      lodeThreshold: 'For example 112, with thesis and bonus.'
    },
    mean: { weighted: 'Weighted', arithmetic: 'Arithmetic' },
    dropUnit: { exams: 'Exams', credits: 'Credits' },
    rounding: { none: 'No', nearest: 'Nearest', up: 'Up' },
    summary: {
      mean: 'arithmetic mean',
      lodeValue: '30L worth {{value}}',
      dropCount: 'worst grades left out ({{amount}})',
      pointsPerLode: '+{{value}} per lode',
      lodePointsCap: 'lode points up to {{value}}',
      multiplier: 'mean × {{value}}',
      offset: '{{value}} added',
      rounding: { nearest: 'rounded', up: 'rounded up' },
      lodeThreshold: 'lode from {{value}}'
    },
    noCap: 'No limit',
    more: 'Own formula, rounding, lode threshold',
    reset: 'Back to the standard rules',
    saved: 'Rules saved',
    noGrades: 'The effect shows once a grade counts in the average.',
    incomplete: 'Check your answers.',
    errors: {
      decimal: 'Enter a number from {{min}} to {{max}}.',
      whole: 'Enter a whole number from {{min}} to {{max}}.',
      places: 'Use at most {{places}} decimals.',
      credits: 'An arithmetic mean can leave out exams, but not credits.'
    }
  }
}
