export const charts = {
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
  }
}
