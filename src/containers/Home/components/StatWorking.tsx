import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Words } from '@/components/basics/Words'
import { ExamSummary } from '@/components/figures/ExamSummary'
import { surfaces } from '@/components/layout/surfaces'
import { Popup, PopupBody } from '@/components/overlays/Popup'
import type { Exam } from '@/domain/exam'
import { newestFirst } from '@/domain/examOrder'
import { type Stats, sumsOf } from '@/domain/statistics'
import { isCount } from '@/languages/figures'
import { colors, radii, space } from '@/theme'
import { workingText } from '../workingText'

const EXAMS_PER_PAGE = 25

type Props = { field: keyof Stats; exams: readonly Exam[]; onClose: () => void }

/** Shows how a statistic was worked out, and which exams stay out of it. */
export function StatWorking({ field, exams, onClose }: Props) {
  const { t } = useTranslation()
  const [shownCount, setShownCount] = useState(EXAMS_PER_PAGE)
  const countsEveryExam = field === 'takenCount' || field === 'totalCredits'
  const leftOut = countsEveryExam ? [] : newestFirst(exams).filter((exam) => exam.grade === null)
  const close = (
    <Button
      testID="close-working"
      look="tinted"
      label={t('common.close')}
      once
      onPress={onClose}
      style={surfaces.growing}
    />
  )

  return (
    <Popup onDismiss={onClose}>
      <PopupBody title={t(`stats.${field}`)} actions={close}>
        <Words color="textSecondary">{t(`working.rule.${field}`)}</Words>
        <View style={styles.sum}>
          <Words testID="working" font="pageTitle" color="primary" centred>
            {workingText(field, sumsOf(exams))}
          </Words>
        </View>
        {!isCount(field) && (
          <Words font="meta" color="textSecondary">
            {t('working.ownRules')}
          </Words>
        )}
        {leftOut.length > 0 ? (
          <SectionTitle>{t('working.leftOut')}</SectionTitle>
        ) : (
          <Words>{t('working.noneLeftOut')}</Words>
        )}
        {leftOut.slice(0, shownCount).map((exam) => (
          <ExamSummary key={exam.id} exam={exam} />
        ))}
        {leftOut.length > shownCount && (
          <Button look="bare" label={t('working.showMore')} onPress={() => setShownCount(2 * shownCount)} />
        )}
      </PopupBody>
    </Popup>
  )
}

const styles = StyleSheet.create({
  sum: { padding: space.card, borderRadius: radii.button, backgroundColor: colors.tint }
})
