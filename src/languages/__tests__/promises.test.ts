// Reads each sentence as a student would, and tries every combination of whole grades to see that it is true.
import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { bruteForce } from '@/__tests__/support/bruteForce'
import { anExam, aPlannedExam } from '@/__tests__/support/builders'
import { anyRules, aPlan } from '@/__tests__/support/plans'
import { forecastOf } from '@/domain/graduation/forecast'
import { memoize } from '@/domain/memoize'
import { gradeEffectOf } from '@/domain/saving/gradeEffect'
import { effectSentences } from '../effectText'
import { i18n } from '../i18n'
import { sentenceText } from '../sentence'
import { verdictSentence } from '../verdictText'

const LODE = 31
const GRADES = Array.from({ length: 14 }, (_, index) => 18 + index)

const between = (min, max) => fc.noBias(fc.integer({ min, max }))
const credits = fc.constantFrom(1, 3, 6, 9, 12)

const anyDegree = fc.record({
  passed: fc.array(fc.tuple(between(18, LODE), credits), { minLength: 1, maxLength: 5 }),
  toTake: fc.oneof(
    { weight: 19, arbitrary: fc.array(credits, { maxLength: 2 }) },
    fc.tuple(credits, credits, credits)
  ),
  rules: fc.oneof(
    fc.constant({}),
    fc.constant({ dropCount: 1 }),
    anyRules.map((rules) => ({ ...rules, multiplier: null, offset: 0 }))
  ),
  thesisPoints: between(0, 8),
  // The goal lies near what this grade in every open exam gives, where the sentences have the most to say.
  aim: fc.tuple(fc.constantFrom(18, 18, 22, 25, 28, 30, LODE, LODE), between(-1, 1))
})

const combinations = (count) =>
  count === 0 ? [[]] : combinations(count - 1).flatMap((grades) => GRADES.map((grade) => [...grades, grade]))

const sum = (values) => values.reduce((total, value) => total + value, 0)

function build({ passed, toTake, rules, thesisPoints, aim: [grade, offset] }) {
  const exams = passed.map(([mark, size]) =>
    anExam({ grade: Math.min(mark, 30), lode: mark === LODE, credits: size })
  )
  const planned = toTake.map((size) => aPlannedExam({ name: 'Reti', credits: size }))
  const required = sum([...exams, ...planned].map((exam) => exam.credits))
  const open = aPlan({ rules, thesisPoints, planned, ungradedTotal: 0 })
  const near = bruteForce(exams, open, required).totalOf(toTake.map(() => grade)) + offset
  return { exams, required, plan: { ...open, goal: near > 110 ? 'lode' : Math.max(66, near) } }
}

/** Every way in which the degree can end. */
function endingsOf({ exams, plan, required }) {
  const { open, totalOf } = bruteForce(exams, { ...plan, goal: null }, required)
  const target = plan.goal === 'lode' ? plan.rules.lodeThreshold : plan.goal
  const weights = open.map((exam) => (plan.rules.mean === 'weighted' ? exam.credits : 1))
  const valueOf = (grade) => Math.round(100 * (grade === LODE ? plan.rules.lodeValue : grade))
  return combinations(open.length).map((grades) => {
    const total = totalOf(grades)
    const average = sum(grades.map((grade, index) => valueOf(grade) * weights[index])) / sum(weights)
    return { grades, average, short: target - total, final: Math.min(110, total) }
  })
}

const reaches = ({ short }) => short <= 0
const withAll = (endings, grade) => endings.find(({ grades }) => grades.every((other) => other === grade))
const gradeIn = (text) => (text === '30L' ? LODE : Number(text))
const hundredthsIn = (text) => Math.round(100 * text)

const isEnough = (endings, average) => endings.every((ending) => ending.average < average || reaches(ending))
const isShortBy = (endings, points) => withAll(endings, 30).short === Number(points)

/** What each kind of sentence promises. */
const PROMISES = {
  average: [
    /you need an average of ([\d.]+)/i,
    (endings, average) =>
      isEnough(endings, hundredthsIn(average)) &&
      endings.every((ending) => ending.average > hundredthsIn(average) - 1 || !reaches(ending))
  ],
  enough: [
    /an average of ([\d.]+) .* is enough/i,
    (endings, average) => isEnough(endings, hundredthsIn(average))
  ],
  grade: [
    /you need (\d+L?) in Reti/i,
    (endings, grade) => endings.every((ending) => reaches(ending) === ending.grades[0] >= gradeIn(grade))
  ],
  safe: [/any pass will do/i, (endings) => endings.every(reaches)],
  gives: [
    /a grade of (\d+L?) .* gives a final mark of (\d+)/i,
    (endings, grade, mark) =>
      reaches(withAll(endings, gradeIn(grade))) && withAll(endings, gradeIn(grade)).final === Number(mark)
  ],
  givesShort: [
    /you are (\d+) points? short .* gives a final mark of (\d+)/i,
    (endings, points, mark) => isShortBy(endings, points) && withAll(endings, 30).final === Number(mark)
  ],
  lodi: [
    /it takes lodi or, with 30 in all, (\d+) more/i,
    (endings, points) =>
      isShortBy(endings, points) &&
      endings.some(reaches) &&
      endings.filter(reaches).every(({ grades }) => grades.includes(LODE))
  ],
  short: [/it takes (\d+) more/i, (endings, points) => isShortBy(endings, points) && !endings.some(reaches)],
  met: [
    /graduate with (\d+).* and meet/,
    ([ending], mark) => reaches(ending) && ending.final === Number(mark)
  ],
  missed: [
    /graduate with (\d+) and miss .* by (\d+)/,
    ([ending], mark, points) => ending.final === Number(mark) && ending.short === Number(points)
  ],
  ends: [/is out of reach/, (endings) => !endings.some(reaches)],
  endsBy: [/even 30 .* leaves you (\d+)/, isShortBy],
  secures: [/is secure|up to the commission/, (endings) => endings.every(reaches)],
  final: [/: you would graduate with (\d+)/, ([ending], mark) => ending.final === Number(mark)],
  keeps: [/stays within reach/, (endings) => endings.some(reaches)]
}

const knownEndings = memoize(endingsOf)

function check(text, degree, seen) {
  const endings = knownEndings(degree)
  const made = Object.entries(PROMISES).filter(([, [pattern]]) => pattern.test(text))
  expect([text, made.length > 0]).toEqual([text, true])
  for (const [kind, [pattern, holds]] of made) {
    seen.add(kind)
    expect([text, holds(endings, ...text.match(pattern).slice(1))]).toEqual([text, true])
  }
  const { mean, dropUnit, dropCount } = degree.plan.rules
  if (mean === 'weighted' && dropUnit === 'exams' && dropCount > 0)
    expect(text).not.toMatch(/at least|you need|any pass/i)
}

test('what a verdict, a result and a refusal promise holds for every combination of grades', () => {
  const seen = new Set()
  fc.assert(
    fc.property(anyDegree, (drawn) => {
      const degree = build(drawn)
      const { exams, plan, required } = degree
      check(sentenceText(verdictSentence(i18n.t, forecastOf(exams, plan, required), plan)), degree, seen)

      // The last exam is taken as the one whose result has just come.
      const toTake = aPlannedExam({ name: 'Reti', credits: exams.at(-1).credits })
      const open = {
        exams: exams.slice(0, -1),
        plan: { ...plan, planned: [...plan.planned, toTake] },
        required
      }
      const changes = [
        ['saving', open, degree],
        ...(plan.planned.length < 2 ? [['refusal', degree, open]] : [])
      ]
      for (const [occasion, before, after] of changes) {
        const effect = gradeEffectOf({
          occasion,
          before,
          after,
          requiredCredits: required,
          today: '2027-01-10'
        })
        check(sentenceText(effectSentences(i18n.t, effect, occasion)[0]), after, seen)
      }
    }),
    { ...SEEDED, numRuns: 300 }
  )
  expect(Object.keys(PROMISES).filter((kind) => !seen.has(kind))).toEqual([])
})
