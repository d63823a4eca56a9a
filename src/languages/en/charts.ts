export const charts = {
  charts: {
    selector: 'Chart',
    hint: 'Add graded exams to see charts',
    noExams: 'Add exams to see this chart',
    name: {
      career: 'Career trend',
      grades: 'Grade frequency',
      years: 'Frequency by year',
      types: 'Frequency by type',
      averages: 'Grade average',
      base: 'Degree base'
    },
    about: {
      career: 'Touch the line: your mean after each exam',
      grades: 'How often you got each grade',
      years: 'Exams in each course year',
      types: 'Exams of each type',
      averages: 'Your means in each course year',
      base: 'Touch the line: your base over time'
    },
    axis: {
      exams: 'Exams',
      averagedExams: 'Exams in the average, in date order',
      mean: 'Mean, from {{min}} (the pass mark) to {{max}}',
      weightedMean: 'Line: weighted mean. Dots: grades.',
      weightedBase: 'Weighted base, out of 110'
    },
    figure: { weightedMean: 'Weighted mean', weightedBase: 'Weighted base' },
    lineSummary: 'Starts at {{first}} and ends at {{last}}. Lowest {{lowest}}, highest {{highest}}.',
    noneInAverage: 'None of your graded exams counts in the average',
    first: 'first',
    previous: 'Previous',
    next: 'Next',
    tapBar: 'Tap a bar to see its exams.',
    noBar: 'No bar chosen',
    inAverage_one: '{{count}} exam in the average',
    inAverage_other: '{{count}} exams in the average'
  }
}
