import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { ExamGroup } from '@/containers/shared/exams/ExamGroup'
import { ExamLinks } from '@/containers/shared/exams/ExamLinks'
import { type Progress, whyNotCounted } from '@/domain/deadlines/progress'
import { newestFirst } from '@/domain/exams/examOrder'
import { dayText } from '@/languages/dates'
import { amountText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'
import { space } from '@/theme'

const REASONS = ['undated', 'recognised', 'outside'] as const

type Props = { progress: Progress; onOpenExam: (id: string) => void }

/** Those left out are listed too, since a wrong date can as well keep an exam out as let it in. */
export function DeadlineExams({ progress: { deadline, counted, sittings }, onOpenExam }: Props) {
  const { t } = useTranslation()
  const exams = newestFirst(useRecord((state) => state.exams))
  return (
    <View style={styles.list}>
      {exams.length > 0 && (
        <AppText font="meta" color="textSecondary">
          {t('deadlines.correctHint')}
        </AppText>
      )}
      <ExamLinks testID="counted-exam" exams={newestFirst(counted)} onOpen={onOpenExam} />
      <ExamGroup
        title={t('deadlines.sittings')}
        exams={sittings}
        partOf={({ date, credits }) => `${dayText(t, date)} · ${amountText(t, 'credits', credits)}`}
      />
      {REASONS.map((reason) => {
        const leftOut = exams.filter((exam) => whyNotCounted(deadline, exam) === reason)
        return (
          <Fragment key={reason}>
            {leftOut.length > 0 && <SectionTitle>{t(`deadlines.notCounted.${reason}`)}</SectionTitle>}
            <ExamLinks testID="uncounted-exam" exams={leftOut} onOpen={onOpenExam} />
          </Fragment>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.small }
})
