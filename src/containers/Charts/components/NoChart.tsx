import { useTranslation } from 'react-i18next'
import { Message } from '@/components/feedback/Message'
import { StorageNotices } from '@/containers/StorageNotices'
import { type Exam, isSwitchedOff } from '@/domain/exams/exam'
import { useCanSave } from '@/store/record'
import type { ChartName } from '../chartModels'

function hintFor(name: ChartName, exams: readonly Exam[]) {
  if (name === 'years' || name === 'types') return 'charts.noExams'
  return exams.some(isSwitchedOff) ? 'charts.noneInAverage' : 'charts.hint'
}

/** Says why a chart has nothing to draw. While stored data cannot be read, adding exams is no way out. */
export function NoChart({ name, exams }: { name: ChartName; exams: readonly Exam[] }) {
  const { t } = useTranslation()
  const canSave = useCanSave()
  return (
    <>
      <StorageNotices />
      {canSave && <Message testID="chart-hint" picture="bar-chart-outline" title={t(hintFor(name, exams))} />}
    </>
  )
}
