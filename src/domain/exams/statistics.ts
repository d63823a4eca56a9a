import { memoize } from '../memoize'
import { type ExamScore, GRADE_RANGE, isInAverage } from './exam'

/** A figure with two decimals is held as a whole number, so 27.60 is 2760. */
export type Hundredths = number

export const DEGREE_SCALE = 110

export type Sums = ReturnType<typeof emptySums>

export type Stats = ReturnType<typeof statsOf>

export const emptySums = () => ({
  takenCount: 0,
  inAverageCount: 0,
  lodeCount: 0,
  totalCredits: 0,
  averagedCredits: 0,
  gradeSum: 0,
  weightedSum: 0
})

export function countInto(sums: Sums, exam: ExamScore) {
  sums.takenCount += 1
  sums.totalCredits += exam.credits
  if (exam.lode) sums.lodeCount += 1
  if (!isInAverage(exam)) return
  sums.inAverageCount += 1
  sums.averagedCredits += exam.credits
  sums.gradeSum += exam.grade
  sums.weightedSum += exam.grade * exam.credits
}

export const sumsOf = memoize((exams: readonly ExamScore[]): Readonly<Sums> => {
  const sums = emptySums()
  for (const exam of exams) countInto(sums, exam)
  return sums
})

/** Rounds half-up in integers: `toFixed` would show 24.825 as 24.82. */
const ratio = (numerator: number, denominator: number): Hundredths | null =>
  denominator === 0 ? null : Math.floor((200 * numerator + denominator) / (2 * denominator))

export const weightedMeanOf = (sums: Sums) => ratio(sums.weightedSum, sums.averagedCredits)

export const weightedBaseOf = (sums: Sums) =>
  ratio(sums.weightedSum * DEGREE_SCALE, sums.averagedCredits * GRADE_RANGE.max)

const statsFrom = (sums: Sums) => ({
  takenCount: sums.takenCount,
  inAverageCount: sums.inAverageCount,
  arithmeticMean: ratio(sums.gradeSum, sums.inAverageCount),
  weightedMean: weightedMeanOf(sums),
  totalCredits: sums.totalCredits,
  arithmeticBase: ratio(sums.gradeSum * DEGREE_SCALE, sums.inAverageCount * GRADE_RANGE.max),
  lodeCount: sums.lodeCount,
  weightedBase: weightedBaseOf(sums)
})

export const statsOf = (exams: readonly ExamScore[]) => statsFrom(sumsOf(exams))

export const hundredthsText = (value: Hundredths, decimalMark = '.') =>
  `${Math.floor(value / 100)}${decimalMark}${String(value % 100).padStart(2, '0')}`
