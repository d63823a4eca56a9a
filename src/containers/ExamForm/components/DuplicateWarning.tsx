import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { Announcement } from '@/components/feedback/Announcement'
import { surfaces } from '@/components/layout/surfaces'
import type { ExamDraft } from '@/domain/examDraft'
import { findNamesake } from '@/domain/examMatching'
import { useTranslation } from '@/hooks/useTranslation'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { useRecord } from '@/store/record'
import { colors, space } from '@/theme'

type Props = { draft: ExamDraft; examId: string; onOpen: (id: string) => void }

/** Pinned above Save. The same date is likely a double, and another date may be a retake. */
export function DuplicateWarning({ draft, examId, onOpen }: Props) {
  const { t } = useTranslation()
  const namesake = useRecord((state) => findNamesake(state.exams, draft, examId))
  if (!namesake) return null

  const sameDate = namesake.date === draft.date
  return (
    <View testID="duplicate-warning" style={[styles.warning, sameDate && styles.strong]}>
      <Announcement font="meta" color={sameDate ? 'warning' : 'text'} style={surfaces.fill}>
        {sameDate
          ? t('form.duplicate')
          : t('form.namesake', { date: dayText(namesake.date), result: resultText(namesake) })}
      </Announcement>
      <Button
        testID="open-duplicate"
        look="bare"
        label={t('form.openRecorded')}
        accessibilityHint={namesake.name}
        preventDoubleTap
        onPress={() => onOpen(namesake.id)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.small,
    paddingVertical: 2,
    backgroundColor: colors.tint
  },
  strong: { backgroundColor: colors.warningPanel }
})
