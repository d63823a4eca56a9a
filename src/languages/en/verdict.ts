export const verdict = {
  verdict: {
    aim: 'to graduate with {{goal}}',
    aimLode: 'for a chance of 110 e lode',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
    where: {
      exam: 'in {{name}}',
      credits_one: 'in the {{count}} credit left',
      credits_other: 'in the {{count}} credits left',
      each: 'in each exam left ({{exams}}, {{credits}})'
    },
    aboutExams_one: 'about {{count}} exam',
    aboutExams_other: 'about {{count}} exams',
    clause: {
      average: 'you need an average of {{figure}} {{where}} {{aim}}',
      enough: 'an average of {{figure}} {{where}} is enough {{aim}}',
      grade: 'you need {{figure}} {{where}} {{aim}}',
      safe: 'any pass will do: {{figure}} {{where}} is enough {{aim}}',
      gives: 'a grade of {{figure}} {{where}} gives a final mark of {{mark}}{{lode}}',
      givesShort_one:
        'you are {{figure}} point short of {{goal}}: 30 {{where}} gives a final mark of {{mark}}',
      givesShort_other:
        'you are {{figure}} points short of {{goal}}: 30 {{where}} gives a final mark of {{mark}}',
      lodi_one: 'it takes lodi or, with 30 in all, {{figure}} more thesis or bonus point {{aim}}',
      lodi_other: 'it takes lodi or, with 30 in all, {{figure}} more thesis or bonus points {{aim}}',
      short_one: 'it takes {{figure}} more thesis or bonus point {{aim}}, even with 30 {{where}}',
      short_other: 'it takes {{figure}} more thesis or bonus points {{aim}}, even with 30 {{where}}',
      met: 'you would graduate with {{figure}}{{lode}} and meet your goal',
      missed: 'you would graduate with {{figure}} and miss {{goal}} by {{points}}'
    },
    unequal: '; try unequal grades in What if',
    empty: 'Your graduation mark needs an exam in the average, passed or still to take.',
    assumes: {
      listed: ', counting only the exams listed',
      allGraded: ', if all those credits have a grade'
    },
    ungradedExcess_one:
      '{{count}} credit outside the average is beyond the number that you gave, and counts in place of a graded one.',
    ungradedExcess_other:
      '{{count}} credits outside the average are beyond the number that you gave, and count in place of graded ones.',
    surplus_one: 'This counts {{count}} credit more than your degree’s {{required}}.',
    surplus_other: 'This counts {{count}} credits more than your degree’s {{required}}.'
  },
  effect: {
    prefix: {
      saving: 'With this result',
      refusal: 'If you refuse',
      removal: 'Without this result',
      whatIf: 'With these grades',
      second: 'However'
    },
    refusalLabel: '{{mean}}, accepting and refusing',
    goal: {
      mark: {
        ends: 'your goal of {{goal}} is out of reach',
        secures: 'your goal of {{goal}} is secure',
        keeps: 'your goal stays within reach',
        risks: 'your goal is not secure yet'
      },
      lode: {
        ends: '110 e lode is out of reach',
        secures: '110 e lode is up to the commission',
        keeps: '110 e lode stays within reach',
        risks: 'the total for 110 e lode is not secure yet'
      }
    },
    reason: {
      ends: 'even 30 {{where}} leaves you {{points}} short',
      secures: 'even 18 {{where}} is enough',
      final: 'you would graduate with {{mark}}{{lode}}'
    },
    deadline: {
      met: 'you have the credits for “{{name}}”',
      covered: '“{{name}}” is not met yet, and rests on your planned sittings',
      missed: 'you miss the deadline for “{{name}}”',
      undecided: '“{{name}}” depends on exams with no date',
      uncovered: '“{{name}}” is not met, and no planned sittings cover the gap'
    },
    base: { is: 'your degree base is {{value}}', stays: 'your degree base stays {{value}}' },
    start: { is: 'your starting mark is {{value}}', stays: 'your starting mark stays {{value}}' },
    noGrades: 'no grade counts in the average'
  },
  whatIf: {
    title: 'What if',
    about: 'Try grades, and see your mean.',
    clear: 'Clear',
    note: 'These grades count on this page only.',
    grade: 'Grade to try: {{name}}',
    empty: 'No graded exams to take',
    emptyHint: 'Add an exam to take, and try a grade for it here.'
  }
}
