// The rules of docs/graduation.md taken word for word, in fractions of big integers. It shares no code with the app.

const fraction = (n, d = 1) => ({ n: BigInt(n), d: BigInt(d) })
const written = (value) => fraction(value.toFixed(4).replace('.', ''), 10000)
const add = (a, b) => fraction(a.n * b.d + b.n * a.d, a.d * b.d)
const times = (a, b) => fraction(a.n * b.n, a.d * b.d)
const floor = ({ n, d }) => Number((n - (((n % d) + d) % d)) / d)
const ceiling = ({ n, d }) => 0 - floor(fraction(-n, d))
const halfUp = (a) => floor(add(a, fraction(1, 2)))
const inHundredths = (a) => halfUp(times(a, fraction(100)))

function kept(exams, { dropUnit, dropCount }) {
  const sorted = [...exams].sort((a, b) => a.value - b.value || b.credits - a.credits)
  const pieces =
    dropUnit === 'exams'
      ? sorted
      : sorted.flatMap((exam) => Array(exam.credits).fill({ ...exam, credits: 1 }))
  return pieces.length > dropCount ? pieces.slice(dropCount) : sorted
}

function markOf(exams, { rules, thesisPoints, bonusPoints }) {
  if (exams.length === 0) return null
  let [sum, weights] = [0, 0]
  for (const { value, credits } of kept(exams, rules)) {
    const weight = rules.mean === 'weighted' ? credits : 1
    sum += value * weight
    weights += weight
  }
  const mean = fraction(sum, 100 * weights)
  const earned = times(written(rules.pointsPerLode), fraction(exams.filter(({ lode }) => lode).length))
  const cap = rules.lodePointsCap === null ? earned : written(rules.lodePointsCap)
  const lodePoints = earned.n * cap.d > cap.n * earned.d ? cap : earned
  const multiplier = rules.multiplier === null ? fraction(110, 30) : written(rules.multiplier)
  let start = add(add(times(mean, multiplier), written(rules.offset)), lodePoints)
  if (rules.rounding === 'nearest') start = fraction(halfUp(start))
  if (rules.rounding === 'up') start = fraction(ceiling(start))
  const total = halfUp(add(add(start, written(thesisPoints ?? 0)), written(bonusPoints)))
  return { mean: inHundredths(mean), start: inHundredths(start), total }
}

const creditsIn = (exams) => exams.reduce((sum, { credits }) => sum + credits, 0)

/** Deals the rest out one credit at a time. */
function restOf(counted, all, { ungradedTotal }, required) {
  const recognised = creditsIn(
    all.filter((exam) => exam.resultKind === 'riconosciuto' && !exam.replacesUngraded && !exam.graded)
  )
  const ungraded = Math.max(creditsIn(all) - creditsIn(counted) - recognised, ungradedTotal ?? 0)
  const rest = required === null ? 0 : Math.max(0, required - creditsIn(counted) - recognised - ungraded)
  const count = counted.length > 0 ? fraction(rest * counted.length, creditsIn(counted)) : fraction(rest, 9)
  const exams = Array.from({ length: rest && Math.max(1, halfUp(count)) }, () => ({
    credits: 0,
    grade: null
  }))
  for (let credit = 0; credit < rest; credit++) exams[credit % exams.length].credits += 1
  return exams
}

/** It gives the figures of What if, where a planned exam enters at its tried grade. */
export function bruteForce(exams, plan, required = null) {
  const { rules, goal } = plan
  const lodeValue = inHundredths(written(rules.lodeValue))
  const valued = (exam) => ({ ...exam, value: exam.lode ? lodeValue : exam.grade * 100 })
  const recorded = exams.filter((exam) => exam.grade !== null && exam.inAverage !== false).map(valued)
  const listed = plan.planned.filter((exam) => exam.graded)
  const rest = restOf([...recorded, ...listed], [...exams, ...plan.planned], plan, required)
  const graded = [...listed, ...rest]
  const totalWith = (value, lode = false) =>
    markOf(
      [...recorded, ...graded.map((exam) => (exam.grade ? valued(exam) : { ...exam, value, lode }))],
      plan
    )?.total
  const target = goal === 'lode' ? rules.lodeThreshold : goal
  const reaches = (value) => totalWith(value) >= target

  let needed, verdict
  if (goal !== null && graded.some(({ grade }) => grade === null)) {
    for (let value = 3000; value >= 1800 && reaches(value); value--) needed = value
    if (needed) verdict = needed > 1800 ? 'average' : 'safe'
    else verdict = totalWith(lodeValue, true) >= target ? 'lodi' : 'short'
  } else if (goal !== null && totalWith(3000) !== undefined) verdict = reaches(3000) ? 'met' : 'missed'
  const current = markOf(recorded, plan)
  return {
    figures: {
      mean: current?.mean,
      start: current?.start,
      withAll18: totalWith(1800),
      withAllLode: totalWith(lodeValue, true),
      needed,
      verdict,
      pointsShort: verdict && Math.max(0, target - totalWith(3000)),
      restCredits: creditsIn(rest),
      restExams: rest.length
    },
    reaches,
    open: graded.filter(({ grade }) => grade === null),
    /** The total with these grades in the graded exams to take and then the rest. 31 stands for 30L. */
    totalOf: (grades) =>
      markOf(
        [
          ...recorded,
          ...graded.map((exam, index) => valued({ ...exam, grade: grades[index], lode: grades[index] > 30 }))
        ],
        plan
      ).total
  }
}
