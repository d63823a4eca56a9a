import { GRADE_RANGE } from '../exams/exam'
import type { Hundredths } from '../exams/statistics'

export const LOWEST_AVERAGE: Hundredths = GRADE_RANGE.min * 100
export const HIGHEST_AVERAGE: Hundredths = GRADE_RANGE.max * 100

type Test = (average: Hundredths) => boolean

function bisect(failing: Hundredths, reaching: Hundredths, reaches: Test) {
  while (reaching - failing > 1) {
    const middle = Math.floor((failing + reaching) / 2)
    if (reaches(middle)) reaching = middle
    else failing = middle
  }
  return reaching
}

/**
 * Returns the least average from which every higher one reaches the goal, or null if 30 does not.
 * A mark can fall as the average rises, but only at a whole grade, where other exams become the dropped ones.
 */
export function leastAverage(reaches: Test): Hundredths | null {
  if (!reaches(HIGHEST_AVERAGE)) return null
  for (let grade = HIGHEST_AVERAGE - 100; grade >= LOWEST_AVERAGE; grade -= 100) {
    if (!reaches(grade + 1)) return bisect(grade + 1, grade + 100, reaches)
    if (!reaches(grade)) return grade + 1
  }
  return LOWEST_AVERAGE
}
