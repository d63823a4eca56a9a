import { COURSE_YEARS, type Exam, type ExamType, GRADE_RANGE, gradeText, isInAverage } from './exam'
import { oldestFirst } from './examOrder'
import { countInto, emptySums, type Hundredths, statsOf, weightedBaseOf, weightedMeanOf } from './statistics'

export type CareerPoint = {
  exam: Exam & { grade: number }
  weightedMean: Hundredths
  weightedBase: Hundredths
}

const FEWEST_YEARS = 3

/** Every list of exams is oldest first. The years go up to the last one in use. */
export function chartSeriesOf(exams: readonly Exam[]) {
  const { min, max } = GRADE_RANGE
  const grades = Array.from({ length: max - min + 2 }, (_, step) => ({
    label: gradeText(Math.min(min + step, max), min + step > max),
    exams: [] as Exam[]
  }))
  const years = COURSE_YEARS.map((courseYear) => ({ courseYear, exams: [] as Exam[] }))
  const types: Record<ExamType, Exam[]> = { mandatory: [], elective: [], other: [] }
  const career: CareerPoint[] = []
  const running = emptySums()
  let lastYear = FEWEST_YEARS

  for (const exam of oldestFirst(exams)) {
    types[exam.examType].push(exam)
    years[exam.courseYear - 1]!.exams.push(exam)
    if (exam.courseYear > lastYear) lastYear = exam.courseYear
    if (exam.grade !== null) grades[exam.grade - min + (exam.lode ? 1 : 0)]!.exams.push(exam)
    if (!isInAverage(exam)) continue
    countInto(running, exam)
    career.push({
      exam,
      weightedMean: weightedMeanOf(running)!,
      weightedBase: weightedBaseOf(running)!
    })
  }

  return {
    career,
    grades,
    years: years.slice(0, lastYear).map((year) => ({ ...year, stats: statsOf(year.exams) })),
    types
  }
}

export type ChartSeries = ReturnType<typeof chartSeriesOf>
