import { sumsOf } from '@/domain/exams/statistics'
import { creditsOf } from '@/domain/graduation/plannedExams'
import { useRecord } from '@/store/record'

/** The degree's credits beside the earned and planned ones. Null while the profile does not give them. */
export function useCredits() {
  const required = useRecord((state) => state.profile.requiredCredits)
  const earned = useRecord((state) => sumsOf(state.exams).totalCredits)
  const planned = useRecord((state) => creditsOf(state.plan.planned))
  return required === null ? null : { required, earned, planned, gap: required - earned - planned }
}
