import type { Degree } from '@/domain/degrees/degree'
import { forecastOf } from '@/domain/graduation/forecast'
import { memoize } from '@/domain/memoize'
import { useOpenDegree } from '@/store/record'

/** It is worked out once for each stored record, however many screens show it. */
const storedForecast = memoize(({ exams, plan, profile }: Degree) =>
  forecastOf(exams, plan, profile.requiredCredits)
)

export function useForecast() {
  const degree = useOpenDegree()
  return { ...degree, forecast: storedForecast(degree) }
}
