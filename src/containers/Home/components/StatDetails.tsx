import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { AppText } from '@/components/basics/AppText'
import { ExamSummary } from '../../shared/ExamSummary'
import { surfaces } from '@/components/layout/surfaces'
import { Dialog, DialogBody } from '@/components/overlays/Dialog'
import type { Exam } from '@/domain/exam'
import { newestFirst } from '@/domain/examOrder'
import { type Stats, sumsOf } from '@/domain/statistics'
import { isCount } from '@/languages/figures'
import { colors, radii, space } from '@/theme'
import { workingText } from '../workingText'

const EXAMS_PER_PAGE = 25

type Props = { field: keyof Stats; exams: readonly Exam[]; onClose: () => void }

/** Shows how a statistic was worked out, and which exams stay out of it. */
export function StatDetails({ field, exams, onClose }: Props) {
  const { t } = useTranslation()
  const [shownCount, setShownCount] = useState(EXAMS_PER_PAGE)
  const countsEveryExam = field === 'takenCount' || field === 'totalCredits'
  const leftOut = countsEveryExam ? [] : newestFirst(exams).filter((exam) => exam.grade === null)
  const close = (
    <Button
      testID="close-working"
      look="tinted"
      label={t('common.close')}
      preventDoubleTap
      onPress={onClose}
      style={surfaces.growing}
    />
  )

  return (
    <Dialog onDismiss={onClose}>
      <DialogBody title={t(`stats.${field}`)} actions={close}>
        <AppText color="textSecondary">{t(`working.rule.${field}`)}</AppText>
        <View style={styles.sum}>
          <AppText testID="working" font="pageTitle" color="primary" centred>
            {workingText(field, sumsOf(exams))}
          </AppText>
        </View>
        {!isCount(field) && (
          <AppText font="meta" color="textSecondary">
            {t('working.ownRules')}
          </AppText>
        )}
        {leftOut.length > 0 ? (
          <SectionTitle>{t('working.leftOut')}</SectionTitle>
        ) : (
          <AppText>{t('working.noneLeftOut')}</AppText>
        )}
        {leftOut.slice(0, shownCount).map((exam) => (
          <ExamSummary key={exam.id} exam={exam} />
        ))}
        {leftOut.length > shownCount && (
          <Button look="bare" label={t('working.showMore')} onPress={() => setShownCount(2 * shownCount)} />
        )}
      </DialogBody>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  sum: { padding: space.card, borderRadius: radii.button, backgroundColor: colors.tint }
})
