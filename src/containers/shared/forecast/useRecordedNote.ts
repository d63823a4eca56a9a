import { useTranslation } from 'react-i18next'
import { findNamesake } from '@/domain/exams/examMatching'
import { recordedModule } from '@/domain/graduation/modules'
import type { PlannedExam } from '@/domain/graduation/plan'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { useRecord } from '@/store/record'

/** Names a planned exam's recorded module, or warns that its name is recorded too. */
export function useRecordedNote(name: string, planned?: PlannedExam) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const passed = recordedModule(exams, planned)
  const recorded = passed ?? findNamesake(exams, { name, date: '' }, '')
  if (!recorded) return undefined
  const words = { date: dayText(t, recorded.date), result: resultText(t, recorded) }
  return { text: t(passed ? 'planned.modulePassed' : 'planned.recorded', words), warns: !passed }
}
