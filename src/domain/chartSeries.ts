import type { CalendarDay } from './calendarDay'
import { COURSE_YEARS, type Exam, type ExamType, GRADE_RANGE, gradeText, isInAverage } from './exam'
import { oldestFirst } from './examOrder'
import {
  countInto,
  emptySums,
  type Hundredths,
  type Stats,
  statsFrom,
  weightedBaseOf,
  weightedMeanOf
} from './statistics'

/** The running figures after one graded exam. */
type CareerPoint = { date: CalendarDay; weightedMean: Hundredths; weightedBase: Hundredths }

export type ChartSeries = {
  career: CareerPoint[]
  /** 18 to 30, then 30L. */
  grades: { label: string; count: number }[]
  /** Every course year up to the last one in use, and at least the first three. */
  years: { courseYear: number; stats: Stats }[]
  types: Record<ExamType, number>
}

const FEWEST_YEARS = 3

export function chartSeriesOf(exams: readonly Exam[]): ChartSeries {
  const { min, max } = GRADE_RANGE
  const grades = Array.from({ length: max - min + 2 }, (_, step) => ({
    label: gradeText(Math.min(min + step, max), min + step > max),
    count: 0
  }))
  const years = COURSE_YEARS.map((courseYear) => ({ courseYear, sums: emptySums() }))
  const types = { mandatory: 0, elective: 0, other: 0 }
  const career: CareerPoint[] = []
  const running = emptySums()
  let lastYear = FEWEST_YEARS

  for (const exam of oldestFirst(exams)) {
    types[exam.examType] += 1
    countInto(years[exam.courseYear - 1]!.sums, exam)
    if (exam.courseYear > lastYear) lastYear = exam.courseYear
    if (exam.grade !== null) grades[exam.grade - min + (exam.lode ? 1 : 0)]!.count += 1
    if (!isInAverage(exam)) continue
    countInto(running, exam)
    career.push({
      date: exam.date,
      weightedMean: weightedMeanOf(running)!,
      weightedBase: weightedBaseOf(running)!
    })
  }

  return {
    career,
    grades,
    years: years.slice(0, lastYear).map(({ courseYear, sums }) => ({ courseYear, stats: statsFrom(sums) })),
    types
  }
}
