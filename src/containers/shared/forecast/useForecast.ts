import type { Exam } from '@/domain/exams/exam'
import { forecastOf } from '@/domain/graduation/forecast'
import type { Plan } from '@/domain/graduation/plan'
import { memoize } from '@/domain/memoize'
import { useRecord } from '@/store/record'

const forecasts = memoize((exams: readonly Exam[]) => memoize((plan: Plan) => forecastOf(exams, plan)))

/** Worked out once for each stored record and plan, however many places show it. */
export const storedForecast = (exams: readonly Exam[], plan: Plan) => forecasts(exams)(plan)

export function useForecast() {
  const plan = useRecord((state) => state.plan)
  const exams = useRecord((state) => state.exams)
  return { plan, exams, forecast: storedForecast(exams, plan) }
}
