import { useTranslation } from 'react-i18next'
import { findNamesake } from '@/domain/exams/examMatching'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { useRecord } from '@/store/record'

/** Says that an exam of this planned name is recorded too, if one is. Beside a remainder that is no mistake. */
export function useRecordedNote(name: string, isRemainder = false) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const recorded = findNamesake(exams, { name, date: '' }, '')
  return (
    recorded &&
    t(isRemainder ? 'planned.modulePassed' : 'planned.recorded', {
      date: dayText(t, recorded.date),
      result: resultText(t, recorded)
    })
  )
}
