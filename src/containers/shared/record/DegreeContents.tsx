import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import type { DegreeValues } from '@/domain/degrees/degree'
import { sumsOf } from '@/domain/exams/statistics'
import { isUntouched } from '@/domain/graduation/plan'
import { fullName, isProfileEmpty } from '@/domain/profile/profile'
import { markText } from '@/languages/degreeText'
import { leadingMeanText } from '@/languages/figures'
import { amountText } from '@/languages/graduationText'
import { space } from '@/theme'

/** Shows enough of a degree to tell it from another, before it is replaced or deleted. */
export function DegreeContents({ name, degree }: { name?: string; degree: DegreeValues }) {
  const { t } = useTranslation()
  const { exams, profile, plan } = degree
  const lines = [
    `${amountText(t, 'exams', exams.length)} · ${amountText(t, 'credits', sumsOf(exams).totalCredits)}`,
    leadingMeanText(t, exams, plan),
    isProfileEmpty(profile)
      ? t('restore.noProfile')
      : [t('tabs.Profile'), fullName(profile)].filter(Boolean).join(': '),
    isUntouched(plan) ? t('restore.noPlan') : t('restore.plan', { count: plan.planned.length }),
    plan.deadlines.length > 0 && t('degrees.deadlines', { count: plan.deadlines.length }),
    plan.finished && t('degrees.finishedWith', { mark: markText(t, plan.finished) })
  ]
  return (
    <View style={styles.lines}>
      {name && <AppText font="rowTitle">{name}</AppText>}
      {lines.map(
        (line, index) =>
          line && (
            <AppText key={index} numberOfLines={3}>
              {line}
            </AppText>
          )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { gap: space.tight }
})
