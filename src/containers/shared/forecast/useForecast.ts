import type { Exam } from '@/domain/exams/exam'
import { forecastOf } from '@/domain/graduation/forecast'
import type { Plan } from '@/domain/graduation/plan'
import { memoize } from '@/domain/memoize'
import type { Profile } from '@/domain/profile/profile'
import { useRecord } from '@/store/record'

/** It is worked out once for each stored record, however many screens show it. */
const storedForecast = memoize((exams: readonly Exam[]) =>
  memoize((plan: Plan) => memoize((profile: Profile) => forecastOf(exams, plan, profile.requiredCredits)))
)

export function useForecast() {
  const plan = useRecord((state) => state.plan)
  const exams = useRecord((state) => state.exams)
  const profile = useRecord((state) => state.profile)
  return { plan, exams, forecast: storedForecast(exams)(plan)(profile) }
}
