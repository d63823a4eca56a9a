import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { type DatedExam, isDue } from '@/domain/graduation/sittings'
import { useToday } from '@/hooks/useToday'
import { sittingLine } from '@/languages/plannedText'
import { colors, radii, space } from '@/theme'

export type SittingLinks = { onOpenPlanned: () => void; onSitting: (id: string) => void }

export function NextSitting({ exam, onOpenPlanned, onSitting }: SittingLinks & { exam: DatedExam }) {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <Tappable
      testID="next-sitting"
      preventDoubleTap
      onPress={() => (isDue(exam, today) ? onSitting(exam.id) : onOpenPlanned())}
      style={styles.line}
    >
      <Icon name="calendar-outline" color="primary" size={18} />
      <AppText font="control" color="primary" style={surfaces.fill}>
        {sittingLine(t, exam.name, exam.date, today)}
      </AppText>
      <Icon name="chevron-forward" color="primary" size={16} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radii.button,
    backgroundColor: colors.tint
  }
})
