import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { searchByName } from '@/domain/exams/examMatching'
import type { PlannedExam } from '@/domain/graduation/plan'
import { readWholeNumber } from '@/domain/text'
import { amountText } from '@/languages/graduationText'
import { colors, radii, sizes, space, useTextScale } from '@/theme'

const MAX_SUGGESTIONS = 4

type Choose = { onChoose: (exam: PlannedExam) => void }

type Props = Choose & {
  planned: readonly PlannedExam[]
  /** The planned exam whose place the new one takes. */
  replaced?: PlannedExam
  name: string
  /** As typed. While there are none, a suggestion would fill them in. */
  credits: string
}

/** One row whose height never changes, so that nothing below it moves. Without a plan there is none. */
export function PlannedSuggestions(props: Props) {
  const { planned, replaced, name, credits, onChoose } = props
  const { t } = useTranslation()
  const height = Math.max(sizes.touch, 36 * useTextScale())
  if (planned.length === 0 && !replaced) return null
  const matches = replaced && credits !== '' ? [] : searchByName(planned, name).slice(0, MAX_SUGGESTIONS)
  const staying = replaced ? replaced.credits - (readWholeNumber(credits) || replaced.credits) : 0
  if (matches.length === 0 && !replaced) return <View style={[styles.row, { height }]} />

  return (
    <View testID="suggestions" role="group" aria-label={t('planned.title')} style={[styles.row, { height }]}>
      {matches.length > 0 ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {matches.map((exam) => (
            <Suggestion key={exam.id} exam={exam} onChoose={onChoose} />
          ))}
        </ScrollView>
      ) : (
        <>
          <Icon name="checkmark-circle" color="success" size={18} />
          <AppText font="meta" color="textSecondary" numberOfLines={2} style={surfaces.fill}>
            {staying > 0
              ? t('graduation.preview.module', { count: staying })
              : t('graduation.preview.fromPlan', { name: replaced?.name })}
          </AppText>
        </>
      )}
    </View>
  )
}

function Suggestion({ exam, onChoose }: Choose & { exam: PlannedExam }) {
  const { t } = useTranslation()
  return (
    <Tappable testID="suggestion" preventDoubleTap onPress={() => onChoose(exam)} style={styles.chip}>
      <AppText font="label" color="primary" numberOfLines={1}>
        {exam.name}
      </AppText>
      <AppText font="meta" color="textSecondary">
        {amountText(t, 'credits', exam.credits)}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginVertical: -space.tight
  },
  chips: { gap: space.small },
  chip: {
    maxWidth: 260,
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radii.input,
    backgroundColor: colors.tint
  }
})
