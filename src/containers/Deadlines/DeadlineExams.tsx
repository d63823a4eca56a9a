import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Stack } from '@/components/layout/Boxes'
import { ExamGroup, ExamLinks } from '@/containers/shared/exams/ExamLists'
import { type Progress, whyNotCounted } from '@/domain/deadlines/progress'
import { newestFirst } from '@/domain/exams/examOrder'
import { dayText } from '@/languages/dates'
import { useRecord } from '@/store/record'

const REASONS = ['undated', 'recognised', 'outside'] as const

/** Those left out are listed too, since a wrong date can as well keep an exam out as let it in. */
export function DeadlineExams({ deadline, counted, sittings }: Progress) {
  const { t } = useTranslation()
  const exams = newestFirst(useRecord((state) => state.exams))
  return (
    <Stack>
      {exams.length > 0 && <Caption>{t('deadlines.correctHint')}</Caption>}
      <ExamLinks testID="counted-exam" exams={newestFirst(counted)} />
      <ExamGroup
        title={t('deadlines.sittings')}
        exams={sittings}
        partOf={({ date, credits }) => `${dayText(t, date)} · ${t('common.credits', { count: credits })}`}
      />
      {REASONS.map((reason) => (
        <ExamLinks
          key={reason}
          testID="uncounted-exam"
          title={t(`deadlines.notCounted.${reason}`)}
          exams={exams.filter((exam) => whyNotCounted(deadline, exam) === reason)}
        />
      ))}
    </Stack>
  )
}
