import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { isCalendarDay } from '@/domain/calendarDay'
import type { ExamDraft } from '@/domain/exams/examDraft'
import { dayText } from '@/languages/dates'
import { space } from '@/theme'

type Props = Pick<ExamDraft, 'date' | 'courseYear' | 'examType' | 'inAverage'> & { onPress: () => void }

/** What the fields below the fold will store, in one line by Save. */
export function DraftSummary({ date, courseYear, examType, inAverage, onPress }: Props) {
  const { t } = useTranslation()
  const parts = [
    isCalendarDay(date) ? dayText(t, date) : t('form.noDate'),
    t('form.year', { year: courseYear }),
    t(`examType.${examType}`),
    ...(inAverage ? [] : [t('common.notInAverage')])
  ]
  return (
    <Tappable
      testID="draft-summary"
      accessibilityHint={t('form.summaryHint')}
      preventDoubleTap
      onPress={onPress}
      style={styles.line}
    >
      <AppText font="label" style={surfaces.fill}>
        {parts.join(' · ')}
      </AppText>
      <Icon name="create-outline" color="primary" size={18} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  // It fills a row of the action bar, and its target reaches into the bar's spacing.
  line: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginVertical: -space.small
  }
})
