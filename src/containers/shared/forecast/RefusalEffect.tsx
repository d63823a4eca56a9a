import { isCalendarDay } from '@/domain/calendarDay'
import { type DegreeValues, listsOf } from '@/domain/degrees/degree'
import { sideOf } from '@/domain/saving/gradeEffect'
import { type NewSaving, saveExam } from '@/domain/saving/saveExam'
import { EffectCard } from './EffectCard'

type Props = {
  degree: DegreeValues
  /** This is what accepting the grade would save. */
  saving: NewSaving
  next: string
}

/** Compares refusing a grade with accepting it, since the record as it stands is no longer a choice. */
export function RefusalEffect({ degree, saving, next }: Props) {
  const { plan } = degree
  const lists = listsOf(degree)
  const accepted = saveExam(lists, saving, '')
  const refused = saveExam(lists, { ...saving, refusal: { next: isCalendarDay(next) ? next : null } }, '')
  if (accepted.problem || refused.problem) return null
  return <EffectCard occasion="refusal" before={sideOf(accepted, plan)} after={sideOf(refused, plan)} />
}
